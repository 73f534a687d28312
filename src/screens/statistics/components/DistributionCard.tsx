import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { HelpButton } from '@/components/common/HelpButton';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Tag } from '@/components/common/Tag';
import type { Revision } from '@/domain/analysis/revision';
import {
  INDEX_FRACTION_DIGITS,
  MIN_CAPABILITY_COUNT,
  MIN_CAPABLE_INDEX,
  MIN_RELIABLE_COUNT,
  type SampleAnalysis,
  type Verdict,
} from '@/domain/analysis/sampleAnalysis';
import { useFormatters } from '@/hooks/useFormatters';
import { useResultTexts } from '@/hooks/useResultTexts';

import { HistogramChart } from './HistogramChart';
import { SampleFigures } from './SampleFigures';

const VERDICT_APPEARANCES: Record<Verdict, Omit<ComponentProps<typeof Tag>, 'label'>> = {
  capable: { tone: 'ok', icon: 'check-bold' },
  unstable: { tone: 'warning', icon: 'alert-outline' },
  marginal: { tone: 'warning', icon: 'alert-outline' },
  notCapable: { tone: 'nok', icon: 'close-thick' },
  tooFewResults: { tone: 'neutral' },
  noLimits: { tone: 'neutral' },
  noVariation: { tone: 'neutral' },
};

interface DistributionCardProps {
  revision: Revision;
  sample: SampleAnalysis;
  excludedCount: number;
}

export function DistributionCard({
  revision,
  sample,
  excludedCount,
}: DistributionCardProps): ReactElement {
  const { t } = useTranslation('statistics');
  const { formatNumber } = useFormatters();
  const { describeLimits, formatMeasurement } = useResultTexts();
  const { quantity, verdict, isPreliminary, typicalRange, histogram } = sample;
  const limits = revision.limits ? describeLimits(revision.limits, quantity) : '';
  const hasSingleLimit = (sample.limits.min === null) !== (sample.limits.max === null);

  const notes = [
    isPreliminary && t('distribution.preliminaryNote', { minCount: MIN_RELIABLE_COUNT }),
    hasSingleLimit && t('distribution.singleLimit', { limits }),
    histogram.overflowCount > 0 && t('distribution.overflow', { count: histogram.overflowCount }),
    excludedCount > 0
      ? t('distribution.excluded', { count: excludedCount })
      : t('distribution.noneExcluded'),
  ];

  return (
    <Card>
      <SectionHeader
        title={t(`distribution.title.${quantity}`)}
        trailing={
          <View style={styles.tags}>
            <Tag label={t(`verdict.${verdict}.label`)} {...VERDICT_APPEARANCES[verdict]} />
            {isPreliminary && <Tag label={t('distribution.preliminary')} />}
          </View>
        }
      />
      <HistogramChart
        sample={sample}
        summary={t('distribution.summary', {
          low: formatMeasurement(quantity, typicalRange[0]),
          high: formatMeasurement(quantity, typicalRange[1]),
          limits,
        })}
      />
      <SampleFigures sample={sample} />
      <View style={styles.verdict}>
        <AppText style={styles.verdictText}>
          {t(`verdict.${verdict}.message`, {
            minIndex: formatNumber(MIN_CAPABLE_INDEX, INDEX_FRACTION_DIGITS),
            minCount: MIN_CAPABILITY_COUNT,
          })}
        </AppText>
        <HelpButton topic="statistics" />
      </View>
      <AppText variant="caption" color="secondaryText">
        {notes.filter(Boolean).join(' ')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  verdict: { flexDirection: 'row', alignItems: 'center', marginRight: -12, marginBottom: -8 },
  verdictText: { flex: 1 },
});
