import { useTranslation } from 'react-i18next';

import type { AuditLogEntry } from '@/domain/auditLog';
import type { CsvCell } from '@/domain/csv';
import { useFormatters } from '@/hooks/useFormatters';
import type { AuditCsvFormat } from '@/services/AuditLogService';

import {
  formatEntryTitle,
  formatFailureReason,
  formatTransferFailure,
  getEntryStatus,
} from './auditEntryText';
import { useDescribeAuditChanges } from './useDescribeAuditChanges';

const COLUMNS = [
  'entryNumber',
  'time',
  'toolSerial',
  'action',
  'title',
  'result',
  'reason',
  'linkedEntry',
  'technician',
  'section',
  'label',
  'previous',
  'next',
  'unit',
] as const;

type CsvRecord = Partial<Record<(typeof COLUMNS)[number], CsvCell>>;

/** One row for each changed field, so that a spreadsheet can filter by field and compare values. */
export function useAuditCsvFormat(): AuditCsvFormat {
  const { t } = useTranslation(['audit', 'failures']);
  const formatters = useFormatters();
  const describeChanges = useDescribeAuditChanges();

  function createRecords(entry: AuditLogEntry): CsvRecord[] {
    const entryRecord: CsvRecord = {
      entryNumber: entry.entryNumber,
      time: new Date(entry.at),
      toolSerial: entry.toolSerial,
      action: t(`actions.${entry.action}`),
      title: formatEntryTitle(t, formatters, entry),
      result: t(`statuses.${getEntryStatus(entry)}`),
      reason: formatFailureReason(t, entry) ?? formatTransferFailure(t, formatters, entry),
      linkedEntry: entry.counterpart?.entryNumber,
      technician: entry.technicianName,
    };
    const changeRecords = describeChanges(entry.detail).flatMap(({ title, changes }) =>
      changes.map(change => ({ ...entryRecord, section: title, ...change })),
    );
    return changeRecords.length > 0 ? changeRecords : [entryRecord];
  }

  return {
    header: COLUMNS.map(column => t(`columns.${column}`)),
    formatEntryRows: entry =>
      createRecords(entry).map(record => COLUMNS.map(column => record[column] ?? null)),
  };
}
