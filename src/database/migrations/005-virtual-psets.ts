export const CREATE_VIRTUAL_PSETS: string[] = [];
