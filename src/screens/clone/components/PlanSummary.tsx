// Both are memoised, so that typing the Wi-Fi password does not compare 32 Psets again.
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { FigureStrip } from '@/components/common/FigureStrip';
import { SectionHeader } from '@/components/common/SectionHeader';
import { ConfigurationChanges } from '@/components/tool/ConfigurationChanges';
import { findSlotsBelowRating, type RestorePlan } from '@/domain/clone/restorePlan';
import { diffConfigurations } from '@/domain/configurationDiff';

import { SlotIssuesBanner } from './SlotIssuesBanner';

interface PlanProps {
  plan: RestorePlan;
}

export const PlanWarnings = memo(function PlanWarnings({ plan }: PlanProps): ReactElement {
  const { t } = useTranslation('clone');
  return (
    <>
      {plan.next.activeSlot === null && (
        <Banner tone="warning" message={t('review.noActivePset')} />
      )}
      {findSlotsBelowRating(plan).map(slotIssues => (
        <SlotIssuesBanner key={slotIssues.slot} tone="warning" {...slotIssues} />
      ))}
    </>
  );
});

export const PlanDifferences = memo(function PlanDifferences({ plan }: PlanProps): ReactElement {
  const { t } = useTranslation('clone');
  const { slotChanges } = diffConfigurations(plan.previous, plan.next);
  const addedCount = slotChanges.filter(change => change.previous === null).length;
  const clearedCount = slotChanges.filter(change => change.next === null).length;
  const changedCount = slotChanges.length - addedCount - clearedCount;

  return (
    <Card>
      <SectionHeader title={t('review.differences')} />
      {slotChanges.length > 0 && (
        <FigureStrip
          figures={[
            { label: t('review.added', { count: addedCount }), value: String(addedCount) },
            { label: t('review.changed', { count: changedCount }), value: String(changedCount) },
            {
              label: t('review.cleared', { count: clearedCount }),
              value: String(clearedCount),
              color: clearedCount > 0 ? 'warning' : 'text',
            },
          ]}
        />
      )}
      <ConfigurationChanges previous={plan.previous} next={plan.next} />
    </Card>
  );
});
