import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '@/theme/metrics';
import type { ColorName } from '@/theme/palettes';
import { createStylesHook, usePalette } from '@/theme/usePalette';

interface ShareRowProps {
  title: string;
  detail: string;
  value: string;
  /** The parts of the bar, from left to right. */
  segments: { count: number; color: ColorName }[];
  onPress?(): void;
}

/** A name, a stacked bar and a figure, for use inside a `Card`. */
export function ShareRow({ title, detail, value, segments, onPress }: ShareRowProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const isLargeText = useIsLargeText();

  const content = (
    <>
      <View style={isLargeText ? styles.wideTexts : styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      </View>
      <View style={styles.bar}>
        {segments
          .filter(segment => segment.count > 0)
          .map(({ count, color }) => (
            <View
              key={color}
              style={[styles.segment, { flex: count, backgroundColor: palette[color] }]}
            />
          ))}
      </View>
      <AppText variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, styles.button]}>
      {content}
      <Icon name="chevron-right" size={18} color="secondaryText" />
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    paddingVertical: 6,
  },
  button: { marginHorizontal: -SCREEN_MARGIN, paddingLeft: SCREEN_MARGIN, paddingRight: 10 },
  texts: { width: '42%' },
  wideTexts: { width: '100%' },
  bar: {
    flex: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: palette.track,
  },
  segment: { minWidth: 3, height: 9 },
  value: { minWidth: 52 },
}));
