export const CREATE_FIRMWARE: string[] = [];
