export const CREATE_LOG_FILES: string[] = [];
