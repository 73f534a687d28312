import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Measurement } from '@/components/common/Measurement';
import type { Result } from '@/domain/result';
import { useFormatters } from '@/hooks/useFormatters';
import { GAP, SCREEN_MARGIN } from '@/theme/metrics';

interface ResultSummaryProps {
  result: Pick<Result, 'torque' | 'angle' | 'psetSlot' | 'speedRpm'>;
  /** Already formatted. */
  time: string;
  statusTag: ReactNode;
  /** Below the two lines. */
  children?: ReactNode;
}

/** The content of a list row for one rundown. */
export function ResultSummary({
  result,
  time,
  statusTag,
  children,
}: ResultSummaryProps): ReactElement {
  const { t } = useTranslation('results');
  const { formatMeasuredTorque, formatAngle, formatNumber, torqueSymbol } = useFormatters();
  return (
    <View style={styles.row}>
      <View style={styles.firstLine}>
        <Measurement value={formatMeasuredTorque(result.torque)} unit={torqueSymbol} />
        <View style={styles.angle}>
          <Measurement value={formatAngle(result.angle)} />
        </View>
        {statusTag}
      </View>
      <AppText variant="detail" color="secondaryText">
        {t('rowDetails', { time, slot: result.psetSlot, speed: formatNumber(result.speedRpm) })}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 11, paddingBottom: 9 },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP },
  angle: { flexGrow: 1 },
});
