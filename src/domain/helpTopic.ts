export const HELP_GROUPS = [
  { name: 'start', topics: ['connect', 'liveResults', 'errorCodes'] },
  { name: 'program', topics: ['psets', 'library', 'setup'] },
  { name: 'maintain', topics: ['clone', 'calibration', 'firmware'] },
  { name: 'records', topics: ['statistics', 'logs', 'audit'] },
] as const;

export type HelpTopic = (typeof HELP_GROUPS)[number]['topics'][number];
