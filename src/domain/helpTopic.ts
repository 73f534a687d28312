export const HELP_TOPICS = [
  'connect',
  'liveResults',
  'psets',
  'library',
  'setup',
  'clone',
  'calibration',
  'firmware',
  'statistics',
  'logs',
  'audit',
  'errorCodes',
] as const;

export type HelpTopic = (typeof HELP_TOPICS)[number];
