import type { AuditLogEntry } from '@/domain/auditLog';
import { type CsvCell, formatCsvTime } from '@/domain/csv';
import { useFormatters } from '@/hooks/useFormatters';
import { useMemoizedTranslation } from '@/hooks/useMemoizedTranslation';
import type { AuditCsvFormat } from '@/services/AuditLogService';

import {
  formatEntryTitle,
  formatFailureReason,
  formatTransferFailure,
  getEntryStatus,
} from './auditEntryText';
import { useDescribeAuditChanges } from './useDescribeAuditChanges';

const ENTRY_COLUMNS = [
  'entryNumber',
  'time',
  'toolSerial',
  'action',
  'title',
  'result',
  'reason',
  'linkedEntry',
  'technician',
] as const;
const CHANGE_COLUMNS = ['section', 'label', 'previous', 'next', 'unit'] as const;

/** One row for each changed field, so that a spreadsheet can filter by field and compare values. */
export function useAuditCsvFormat(): AuditCsvFormat {
  const { t } = useMemoizedTranslation(['audit', 'failures']);
  const formatters = useFormatters();
  const describeChanges = useDescribeAuditChanges('full');

  /** In the order of `ENTRY_COLUMNS`. */
  function formatEntryCells(entry: AuditLogEntry): CsvCell[] {
    return [
      entry.entryNumber,
      formatCsvTime(entry.at),
      entry.toolSerial,
      t(`actions.${entry.action}`),
      formatEntryTitle(t, formatters, entry),
      t(`statuses.${getEntryStatus(entry)}`),
      formatFailureReason(t, entry) ?? formatTransferFailure(t, formatters, entry),
      entry.counterpart?.entryNumber ?? null,
      entry.technicianName,
    ];
  }

  /** In the order of `CHANGE_COLUMNS`. An entry without differences has one empty row. */
  function formatChangeRows({ detail }: AuditLogEntry): CsvCell[][] {
    const rows = describeChanges(detail).flatMap(({ title = null, changes }) =>
      changes.map(({ label, previous, next, unit = null }) => [title, label, previous, next, unit]),
    );
    return rows.length > 0 ? rows : [CHANGE_COLUMNS.map(() => null)];
  }

  return {
    header: [...ENTRY_COLUMNS, ...CHANGE_COLUMNS].map(column => t(`columns.${column}`)),
    formatEntryRows(entry) {
      const entryCells = formatEntryCells(entry);
      return formatChangeRows(entry).map(changeCells => [...entryCells, ...changeCells]);
    },
  };
}
