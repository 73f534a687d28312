"""The versioned error-code catalogue."""
