/** The link failed, so a request may or may not have reached the tool. */
const LINK_ERROR_CODES = [
  'tool_disconnected',
  'tool_not_responding',
  'tool_reply_invalid',
  'reboot_timeout',
] as const;

/** The tool answered and refused a request, so nothing changed. These are wire values. */
export const REJECTION_CODES = [
  'tool_busy',
  'serial_mismatch',
  'revision_mismatch',
  'stale_request',
  'invalid_request',
  'unsupported_command',
  'not_found',
  'battery_low',
  'image_invalid',
] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

type ConnectionErrorCode = 'permission_denied' | 'port_open_failed' | 'protocol_unsupported';

type WriteErrorCode =
  | 'not_confirmed'
  | 'not_applied'
  | 'read_back_mismatch'
  | 'pset_invalid'
  | 'incompatible_tool'
  | 'upgrade_in_progress';

type StorageErrorCode = 'storage_full' | 'database_unavailable' | 'database_too_new';

type FileErrorCode =
  | 'file_unreadable'
  | 'file_too_large'
  | 'file_too_many_psets'
  | 'file_unrelated'
  | 'file_truncated'
  | 'file_edited'
  | 'file_too_new'
  | 'file_invalid'
  | 'model_unknown';

type CalibrationErrorCode =
  | 'calibration_factor_out_of_range'
  | 'calibration_spread_too_high'
  | 'calibration_outdated'
  | 'controller_missing'
  | 'controller_unexpected';

type FirmwareErrorCode =
  | 'firmware_not_a_package'
  | 'firmware_too_large'
  | 'firmware_corrupt'
  | 'firmware_wrong_model'
  | 'firmware_wrong_hardware'
  | 'firmware_listing_mismatch'
  | 'firmware_in_use'
  | 'battery_unknown'
  | 'upgrade_interrupted'
  | 'upgrade_not_installed'
  | 'upgrade_stalled';

type CloudErrorCode =
  | 'offline'
  | 'server_unreachable'
  | 'server_error'
  | 'server_reply_invalid'
  | 'session_expired'
  | 'sign_in_code_invalid'
  | 'rate_limited';

/** Each code has its user-facing text in the `failures` translations. */
export type AppErrorCode =
  | (typeof LINK_ERROR_CODES)[number]
  | RejectionCode
  | ConnectionErrorCode
  | WriteErrorCode
  | StorageErrorCode
  | FileErrorCode
  | CalibrationErrorCode
  | FirmwareErrorCode
  | CloudErrorCode
  | 'log_corrupt'
  | 'cancelled'
  | 'unexpected';

/** A failure with a known cause. `message` is for developers and is never shown to users. */
export class AppError extends Error {
  override name = 'AppError';

  constructor(
    readonly code: AppErrorCode,
    message: string,
    options?: { cause: unknown },
  ) {
    super(message, options);
  }
}

// The native SQLite and file libraries report a full disk only in their message text.
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left/i;

export function getErrorCode(error: unknown): AppErrorCode {
  if (error instanceof AppError) {
    return error.code;
  }
  return DISK_FULL_PATTERN.test(String(error)) ? 'storage_full' : 'unexpected';
}

export function isLinkError(error: unknown): boolean {
  return LINK_ERROR_CODES.some(code => code === getErrorCode(error));
}
