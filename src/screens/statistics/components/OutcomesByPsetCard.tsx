import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { isLatestRevision, type RevisionKey } from '@/domain/analysis/revision';
import type { RevisionOutcomes } from '@/domain/analysis/totals';
import { useFormatters } from '@/hooks/useFormatters';
import { useStatisticsTexts } from '@/screens/statistics/useStatisticsTexts';

import { ShareRow } from './ShareRow';

interface OutcomesByPsetCardProps {
  revisions: RevisionOutcomes[];
  onOpenRevision(revisionKey: RevisionKey): void;
}

export function OutcomesByPsetCard({
  revisions,
  onOpenRevision,
}: OutcomesByPsetCardProps): ReactElement {
  const { t } = useTranslation('statistics');
  const { formatMonthAndDay } = useFormatters();
  const { formatOkShare } = useStatisticsTexts();

  function renderRow(revision: RevisionOutcomes): ReactElement {
    const { psetSlot: slot, psetName: name, cycleCount, nokCount } = revision;
    const counts = t('outcomeCounts', { nokCount, cycleCount });
    const detail = isLatestRevision(revision, revisions)
      ? counts
      : `${counts}\n${t('revision.earlier', { date: formatMonthAndDay(revision.lastRunAt) })}`;
    return (
      <ShareRow
        key={`${slot}:${revision.psetRevision}`}
        title={t('byPset.name', { slot, name })}
        detail={detail}
        value={formatOkShare(revision)}
        segments={[
          { count: cycleCount - nokCount, color: 'ok' },
          { count: nokCount, color: 'nok' },
        ]}
        onPress={() => onOpenRevision(revision)}
      />
    );
  }

  return (
    <Card>
      <SectionHeader title={t('byPset.title')} trailing={t('byPset.share')} />
      <View>{revisions.map(renderRow)}</View>
    </Card>
  );
}
