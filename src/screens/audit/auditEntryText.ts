import type { TFunction } from 'i18next';

import type { AppErrorCode } from '@/domain/appError';
import type { AuditDetail, AuditEntry } from '@/domain/audit';
import type { AuditLogEntry } from '@/domain/auditLog';
import { compareVersions } from '@/domain/version';
import type { Formatters } from '@/i18n/formatters';

export type EntryStatus = 'ok' | 'failed' | 'notConfirmed';
type Translate = TFunction<['audit', 'failures']>;

export function getEntryStatus({ failureCode }: AuditEntry): EntryStatus {
  if (failureCode === null) {
    return 'ok';
  }
  return failureCode === 'not_confirmed' ? 'notConfirmed' : 'failed';
}

/** "Pset 3 written" only for a verified write. Any other entry names the attempt. */
export function formatEntryTitle(
  t: Translate,
  formatters: Formatters,
  { detail, result }: AuditEntry,
): string {
  return t(`titles.${getTitleKey(detail)}.${result}`, getTitleValues(formatters, detail));
}

/** How far a firmware transfer got before it broke off: "unplugged at 62%". */
export function formatTransferFailure(
  t: Translate,
  { formatPercent }: Formatters,
  { detail, failureCode }: AuditEntry,
): string | null {
  return detail.kind === 'upgrade' && isInterruption(failureCode)
    ? t(`transferFailures.${failureCode}`, { percent: formatPercent(detail.sentPercent / 100) })
    : null;
}

/** Null for an interruption, which the entry's status or its transfer failure explains. */
export function formatFailureReason(t: Translate, { failureCode }: AuditEntry): string | null {
  return failureCode === null || isInterruption(failureCode)
    ? null
    : t(`failures:${failureCode}.title`);
}

/** The sentence that ties a `not_confirmed` entry and its outcome to each other. */
export function formatLinkNote(
  t: Translate,
  { formatDateTime }: Formatters,
  { failureCode, counterpart }: AuditLogEntry,
): string | null {
  if (failureCode !== 'not_confirmed') {
    return counterpart && t('link.outcomeOf', { time: formatDateTime(counterpart.at) });
  }
  return counterpart
    ? t(`link.${counterpart.result}`, { time: formatDateTime(counterpart.at) })
    : t('link.pending');
}

function getTitleKey(detail: AuditDetail): AuditDetail['kind'] | 'snapshot' | 'install' {
  if (detail.kind === 'restore' && detail.backupName === null) {
    return 'snapshot';
  }
  // A downgrade or a reinstall must not read as an upgrade.
  if (detail.kind === 'upgrade' && compareVersions(detail.version, detail.previousVersion) <= 0) {
    return 'install';
  }
  return detail.kind;
}

function getTitleValues(formatters: Formatters, detail: AuditDetail): Record<string, unknown> {
  switch (detail.kind) {
    case 'write_pset':
    case 'clear_slot':
    case 'set_active_slot':
      return { slot: detail.slot };
    case 'calibrate':
      return { factor: formatters.formatFactor(detail.newFactor) };
    case 'upgrade':
      return { version: detail.version };
    default:
      return {};
  }
}

function isInterruption(
  failureCode: AppErrorCode | null,
): failureCode is 'upgrade_interrupted' | 'upgrade_stalled' | 'not_confirmed' {
  return (
    failureCode === 'upgrade_interrupted' ||
    failureCode === 'upgrade_stalled' ||
    failureCode === 'not_confirmed'
  );
}
