import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import type { SlotIssues } from '@/domain/clone/backupCompatibility';
import { useDescribePsetIssue } from '@/hooks/useDescribePsetIssue';

interface SlotIssuesBannerProps extends SlotIssues {
  tone: 'nok' | 'warning';
}

export function SlotIssuesBanner({
  tone,
  slot,
  pset,
  issues,
}: SlotIssuesBannerProps): ReactElement {
  const { t } = useTranslation('setup');
  const { describeIssueWithField } = useDescribePsetIssue();
  return (
    <Banner
      tone={tone}
      title={t('changes.namedSlot', { slot, name: pset.name })}
      message={issues.map(describeIssueWithField).join('\n')}
    />
  );
}
