import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange(value: boolean): void;
}

/** A `ListCard` row that is a switch as a whole, since a bare switch is too small for gloves. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb}>{value && <Icon name="check" size={16} color="ok" />}</View>
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(palette => ({
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: palette.strongBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: palette.ok },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: palette.surface,
  },
}));
