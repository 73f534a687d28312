import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'text' : 'secondaryText'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  track: { flexDirection: 'row', borderRadius: RADII.tile, backgroundColor: palette.track },
  touchTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3, borderRadius: RADII.tile },
  segment: { flexGrow: 1, justifyContent: 'center', paddingVertical: 4, borderRadius: RADII.input },
  selectedSegment: { backgroundColor: palette.surface, boxShadow: `0 1px 3px ${palette.shadow}` },
}));
