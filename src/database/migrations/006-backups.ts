export const CREATE_BACKUPS: string[] = [];
