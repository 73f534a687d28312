import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { computeDisplayedShare, type RevisionOutcomes } from '@/domain/analysis/totals';
import { useFormatters } from '@/hooks/useFormatters';

import { ShareRow } from './ShareRow';

interface NokReasonsCardProps {
  revision: RevisionOutcomes;
  onShowRundowns?(): void;
}

export function NokReasonsCard({ revision, onShowRundowns }: NokReasonsCardProps): ReactElement {
  const { t } = useTranslation(['statistics', 'results']);
  const { formatNumber, formatPercent } = useFormatters();
  const hasNoks = revision.nokCount > 0;

  return (
    <Card>
      <SectionHeader
        title={t('nokReasons.title', { slot: revision.psetSlot })}
        trailing={t('outcomeCounts', { ...revision })}
      />
      <View>
        {!hasNoks && <AppText color="secondaryText">{t('nokReasons.none')}</AppText>}
        {revision.nokReasons.map(({ status, nokCount }) => {
          const share = formatPercent(computeDisplayedShare(nokCount, revision.nokCount), 1);
          return (
            <ShareRow
              key={status}
              title={t(`results:status.${status}`)}
              detail={t('nokReasons.share', { share })}
              value={formatNumber(nokCount)}
              segments={[
                { count: nokCount, color: 'nok' },
                { count: revision.nokCount - nokCount, color: 'track' },
              ]}
            />
          );
        })}
      </View>
      {hasNoks && onShowRundowns && (
        <Button variant="secondary" label={t('nokReasons.showRundowns')} onPress={onShowRundowns} />
      )}
    </Card>
  );
}
