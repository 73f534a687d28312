/** Every error code that the simulator raises. */
export const TOOL_ERROR_CODES = {
  transducerZero: 'E012',
  angleSensorLost: 'E013',
  motorHot: 'E015',
  serviceDue: 'E018',
  stalled: 'E021',
  batteryLow: 'E031',
  voltageCollapse: 'E032',
  triggerReleased: 'E051',
  timedOut: 'E052',
  rehit: 'E053',
  prevailingTooLow: 'E054',
  prevailingTooHigh: 'E055',
  locked: 'E056',
  noActivePset: 'E057',
  imageChecksum: 'E081',
  upgradeInterrupted: 'E082',
} as const;

export type ToolErrorCode = (typeof TOOL_ERROR_CODES)[keyof typeof TOOL_ERROR_CODES];
