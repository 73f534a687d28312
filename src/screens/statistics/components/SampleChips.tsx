import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Chip, ChipRow } from '@/components/common/Chip';
import { NumberBadge } from '@/components/common/NumberBadge';
import type { SelectOptions } from '@/components/overlay/OptionSheet';
import { useOverlay } from '@/components/overlay/useOverlay';
import { isLatestRevision, type RevisionKey } from '@/domain/analysis/revision';
import type { RevisionOutcomes } from '@/domain/analysis/totals';
import { MEASURED_QUANTITIES, type MeasuredQuantity } from '@/domain/results/limits';
import { useFormatters } from '@/hooks/useFormatters';
import { useResultTexts } from '@/hooks/useResultTexts';
import { useStatisticsTexts } from '@/screens/statistics/useStatisticsTexts';

interface SampleChipsProps {
  revisions: RevisionOutcomes[];
  revision: RevisionOutcomes;
  quantity: MeasuredQuantity;
  onChangeRevision(revisionKey: RevisionKey): void;
  onChangeQuantity(quantity: MeasuredQuantity): void;
}

/** Selects the Pset and quantity of the charts, and the revision if the period holds several. */
export function SampleChips({
  revisions,
  revision,
  quantity,
  onChangeRevision,
  onChangeQuantity,
}: SampleChipsProps): ReactElement {
  const { t } = useTranslation(['statistics', 'results']);
  const { formatDateTime } = useFormatters();
  const { describeLimits } = useResultTexts();
  const { formatPset } = useStatisticsTexts();
  const { selectOption } = useOverlay();
  const slotRevisions = revisions.filter(other => other.psetSlot === revision.psetSlot);

  async function openSheet(options: SelectOptions<RevisionOutcomes>): Promise<void> {
    const selectedRevision = await selectOption(options);
    if (selectedRevision) {
      onChangeRevision(selectedRevision);
    }
  }

  function selectPset(): Promise<void> {
    return openSheet({
      title: t('revision.selectPset'),
      selectedValue: slotRevisions[0],
      options: revisions
        .filter(value => isLatestRevision(value, revisions))
        .map(value => ({
          value,
          leading: <NumberBadge number={value.psetSlot} variant="usedSlot" />,
          label: value.psetName,
          description: t('outcomeCounts', { ...value }),
        })),
    });
  }

  function selectSlotRevision(): Promise<void> {
    return openSheet({
      title: t('revision.selectVersion', { slot: revision.psetSlot }),
      selectedValue: revision,
      options: slotRevisions.map(value => ({
        value,
        label: t('revision.lastUsed', { time: formatDateTime(value.lastRunAt) }),
        description: describeRevision(value),
      })),
    });
  }

  function describeRevision({ psetName, limits, nokCount, cycleCount }: RevisionOutcomes): string {
    const limitLines = limits
      ? MEASURED_QUANTITIES.map(value =>
          t(`revision.limits.${value}`, { limits: describeLimits(limits, value) }),
        )
      : [];
    return [`${psetName} · ${t('outcomeCounts', { nokCount, cycleCount })}`, ...limitLines].join(
      '\n',
    );
  }

  return (
    <>
      <ChipRow>
        <Chip hasMenu label={formatPset(revision)} isSelected={false} onPress={selectPset} />
        {MEASURED_QUANTITIES.map(value => (
          <Chip
            key={value}
            label={t(`results:quantity.${value}`)}
            isSelected={value === quantity}
            onPress={() => onChangeQuantity(value)}
          />
        ))}
      </ChipRow>
      {slotRevisions.length > 1 && (
        <Banner
          tone="info"
          icon="history"
          message={
            isLatestRevision(revision, revisions)
              ? t('revision.showingLatest')
              : t('revision.showingEarlier', { time: formatDateTime(revision.lastRunAt) })
          }
          action={{ label: t('revision.change'), onPress: selectSlotRevision }}
        />
      )}
    </>
  );
}
