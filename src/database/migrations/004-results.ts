export const CREATE_RESULTS: string[] = [];
