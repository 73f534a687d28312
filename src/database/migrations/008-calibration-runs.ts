export const CREATE_CALIBRATION_RUNS: string[] = [];
