import type { ComponentProps, ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { usePalette } from '@/theme/usePalette';

type RippleProps = ComponentProps<typeof TouchableRipple>;

interface TouchableProps extends Omit<RippleProps, 'children' | 'style' | 'onPress'> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A button of any shape, with press feedback that is clipped to its corners. */
export function Touchable({ children, onPress, ...rippleProps }: TouchableProps): ReactElement {
  const palette = usePalette();
  return (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={palette.ripple}
      onPress={() => onPress()}
      {...rippleProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
