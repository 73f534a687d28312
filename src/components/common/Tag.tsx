import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: palette[`${tone}Tint`] }]}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <AppText variant="tag" color={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the tag at the width of its label inside a column.
  container: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.tag,
  },
  label: { flexShrink: 1 },
});
