export const CREATE_CATALOGUES: string[] = [];
