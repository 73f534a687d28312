import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[styles[variant], { color: palette[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(TEXT_VARIANTS);
