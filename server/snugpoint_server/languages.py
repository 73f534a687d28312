"""The languages of the catalogue and of the sign-in mail."""

DEFAULT_LANGUAGE = "en"
LANGUAGES = (DEFAULT_LANGUAGE, "de", "es", "fr", "zh")


def select_language(*language_tags: str) -> str:
    """Return the first supported language among `language_tags`, ignoring script and region."""
    for language_tag in language_tags:
        language = language_tag.partition("-")[0].lower()
        if language in LANGUAGES:
            return language
    return DEFAULT_LANGUAGE
