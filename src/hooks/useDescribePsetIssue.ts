import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { isParameter } from '@/domain/psetParameters';
import type { PsetIssue } from '@/domain/psetValidation';
import type { TorqueUnit } from '@/domain/units';

import { usePsetFormatters } from './usePsetFormatters';

interface PsetIssueDescribers {
  /** For display beside the field: "Min can’t be above the target of 10.0 N·m." */
  describeIssue(issue: PsetIssue): string;
  /** For display outside the editor: "Step 2 · Torque max: The tool’s maximum is 18.0 N·m." */
  describeIssueWithField(issue: PsetIssue): string;
}

/** `torqueUnit` defaults to the unit chosen in Settings. */
export function useDescribePsetIssue(torqueUnit?: TorqueUnit): PsetIssueDescribers {
  const { t } = useTranslation('psets');
  const formatters = usePsetFormatters(torqueUnit);
  const storedUnitFormatters = usePsetFormatters('Nm');

  return useMemo(() => {
    function formatLimit({ field, value = 0, limit = 0 }: PsetIssue): string {
      if (!isParameter(field)) {
        return String(limit);
      }
      // 18.01 N·m exceeds 18.00 N·m, although both are 13.28 ft·lb.
      return formatters.isDifferenceHidden(field, value, limit)
        ? storedUnitFormatters.formatValueWithUnit(field, limit)
        : formatters.formatValueWithUnit(field, limit);
    }

    function describeIssue(issue: PsetIssue): string {
      return t(`issues.${issue.code}`, { limit: formatLimit(issue) });
    }

    function describeIssueWithField(issue: PsetIssue): string {
      const field = formatters.formatFieldName(issue);
      return t('issueWithField', { field, issue: describeIssue(issue) });
    }

    return { describeIssue, describeIssueWithField };
  }, [t, formatters, storedUnitFormatters]);
}
