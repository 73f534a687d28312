export const LOG_KINDS = ['result', 'event', 'error'] as const;
export type LogKind = (typeof LOG_KINDS)[number];
