import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, DISABLED_OPACITY, MIN_TOUCH_SIZE, RADII } from '@/theme/metrics';
import type { ColorName } from '@/theme/palettes';
import { createStylesHook } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'onPrimary',
  text: 'text',
  destructiveText: 'nok',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  const isTextOnly = variant === 'text' || variant === 'destructiveText';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[isTextOnly ? 'text' : variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <Spinner color={color} />}
      {!isBusy && icon && <Icon name={icon} size={isTextOnly ? 18 : 20} color={color} />}
      <AppText
        variant={isTextOnly ? 'bodyStrong' : 'control'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.button,
  },
  primary: { backgroundColor: palette.primary },
  secondary: { borderWidth: 1, borderColor: palette.strongBorder },
  destructive: { backgroundColor: palette.nok },
  text: { minHeight: MIN_TOUCH_SIZE, gap: 4, paddingHorizontal: 8 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
}));
