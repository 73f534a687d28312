import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { keepLargestViolations, type SlotIssues } from '@/domain/clone/backupCompatibility';
import { isParameter } from '@/domain/psetParameters';
import type { PsetIssue } from '@/domain/psetValidation';
import { useDescribePsetIssue } from '@/hooks/useDescribePsetIssue';
import { usePsetFormatters } from '@/hooks/usePsetFormatters';

interface SlotIssuesBannerProps extends SlotIssues {
  tone: 'nok' | 'warning';
}

export function SlotIssuesBanner({
  tone,
  slot,
  pset,
  issues,
}: SlotIssuesBannerProps): ReactElement {
  const { t } = useTranslation(['clone', 'setup']);
  const { describeIssue, describeIssueWithField } = useDescribePsetIssue();
  const { formatFieldName, formatValueWithUnit } = usePsetFormatters();

  function describeIssueWithValue(issue: PsetIssue): string {
    if (!isParameter(issue.field) || issue.value === undefined) {
      return describeIssueWithField(issue);
    }
    return t('issueWithValue', {
      field: formatFieldName(issue),
      value: formatValueWithUnit(issue.field, issue.value),
      issue: describeIssue(issue),
    });
  }

  return (
    <Banner
      tone={tone}
      title={t('setup:changes.namedSlot', { slot, name: pset.name })}
      message={keepLargestViolations(issues).map(describeIssueWithValue).join('\n')}
    />
  );
}
