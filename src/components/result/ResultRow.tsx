import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListCardItem } from '@/components/common/ListCard';
import { Measurement } from '@/components/common/Measurement';
import { Touchable } from '@/components/common/Touchable';
import { ResultStatusTag } from '@/components/result/ResultStatusTag';
import type { Result } from '@/domain/result';
import { useFormatters } from '@/hooks/useFormatters';
import { useResultTexts } from '@/hooks/useResultTexts';
import type { ToolNavigation } from '@/navigation/routes';
import { GAP, SCREEN_MARGIN } from '@/theme/metrics';

interface ResultRowProps {
  toolSerial: string;
  result: Result;
  showsDay?: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised card of results. It opens the result's detail. */
export const ResultRow = memo(function ResultRow({
  toolSerial,
  result,
  showsDay = false,
  isFirst,
  isLast,
}: ResultRowProps): ReactElement {
  const { t } = useTranslation('results');
  const navigation = useNavigation<ToolNavigation>();
  const formatters = useFormatters();
  const { formatDayAndTime } = useResultTexts();
  const { counterEpoch, cycleNumber, at } = result;
  const details = t('rowDetails', {
    time: showsDay ? formatDayAndTime(at) : formatters.formatTimeWithSeconds(at),
    slot: result.psetSlot,
    speed: formatters.formatNumber(result.speedRpm),
  });

  return (
    <ListCardItem isFirst={isFirst} isLast={isLast}>
      <Touchable
        onPress={() =>
          navigation.navigate('ResultDetail', { toolSerial, counterEpoch, cycleNumber })
        }
        style={styles.row}
      >
        <View style={styles.firstLine}>
          <Measurement
            value={formatters.formatMeasuredTorque(result.torque)}
            unit={formatters.torqueSymbol}
          />
          <View style={styles.angle}>
            <Measurement value={formatters.formatAngle(result.angle)} />
          </View>
          <ResultStatusTag status={result.status} />
        </View>
        <AppText variant="detail" color="secondaryText">
          {details}
        </AppText>
      </Touchable>
    </ListCardItem>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 11, paddingBottom: 9 },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP },
  angle: { flexGrow: 1 },
});
