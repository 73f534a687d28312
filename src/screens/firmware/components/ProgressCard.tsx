import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Measurement } from '@/components/common/Measurement';
import { Spinner } from '@/components/common/Spinner';
import { getSentPercent, type UpgradeJob } from '@/domain/firmware/upgradeJob';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePalette } from '@/theme/usePalette';

const RING_SIZE = 168;
const LARGE_TEXT_RING_SIZE = 208;
const RING_THICKNESS = 10;

interface ProgressCardProps {
  job: UpgradeJob;
  /** `waiting` adds a spinner, because the ring stands still while the tool works. */
  activity: 'sending' | 'waiting' | 'stopped';
  title: string;
  message: string;
}

export function ProgressCard({ job, activity, title, message }: ProgressCardProps): ReactElement {
  const { t } = useTranslation('firmware');
  const { formatByteCount, formatNumber } = useFormatters();
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const percent = getSentPercent(job);

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="progressbar"
        aria-label={t('progress.label')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Circle
          // The library animates on the JavaScript thread, which the transfer needs.
          animated={false}
          progress={percent / 100}
          size={isLargeText ? LARGE_TEXT_RING_SIZE : RING_SIZE}
          thickness={RING_THICKNESS}
          borderWidth={0}
          strokeCap="round"
          color={activity === 'stopped' ? palette.warningFill : palette.info}
          unfilledColor={palette.track}
        />
        <View style={styles.readout}>
          <Measurement variant="figureLarge" value={formatNumber(percent)} unit="%" />
          <AppText
            variant="caption"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {t('progress.byteCounts', {
              sent: formatByteCount(job.sentByteCount),
              total: formatByteCount(job.file.imageLength),
            })}
          </AppText>
        </View>
      </View>
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          {activity === 'waiting' && <Spinner color="info" />}
          <AppText
            role="heading"
            aria-live="polite"
            variant="heading"
            align="center"
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 20 },
  readout: {
    position: 'absolute',
    inset: RING_THICKNESS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { alignSelf: 'stretch', gap: 4 },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  title: { flexShrink: 1 },
});
