import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import type { DayRange } from '@/domain/period';
import { useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { ConfirmSheet } from './ConfirmSheet';

const RANGE_END_ICONS = { firstDay: 'calendar-start', lastDay: 'calendar-end' } as const;

interface DayRangeSheetProps {
  initialRange: DayRange;
  confirmLabel: string;
  /** Receives nothing after Cancel. */
  onClose(range?: DayRange): void;
}

/** A day picked beyond the range's other end moves that end too, so the range is never reversed. */
export function DayRangeSheet({
  initialRange,
  confirmLabel,
  onClose,
}: DayRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { datePicker } = useServices().platform;
  const [range, setRange] = useState(initialRange);

  const pickAction = useAction(async (rangeEnd: keyof DayRange) => {
    const day = await datePicker.pickDay(range[rangeEnd]);
    if (day !== null) {
      const nextRange = { ...range, [rangeEnd]: day };
      const isReversed = nextRange.firstDay > nextRange.lastDay;
      setRange(isReversed ? { firstDay: day, lastDay: day } : nextRange);
    }
  });

  return (
    <ConfirmSheet
      title={t('dayRange.title')}
      confirmLabel={confirmLabel}
      onClose={isConfirmed => onClose(isConfirmed ? range : undefined)}
      content={
        <View style={styles.rows}>
          <ListCard>
            {(['firstDay', 'lastDay'] as const).map(rangeEnd => (
              <ListRow
                key={rangeEnd}
                hasChevron
                leading={<IconTile icon={RANGE_END_ICONS[rangeEnd]} tone="info" />}
                title={t(`dayRange.${rangeEnd}`)}
                trailing={formatDate(range[rangeEnd])}
                onPress={() => pickAction.run(rangeEnd)}
              />
            ))}
          </ListCard>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SCREEN_MARGIN },
});
