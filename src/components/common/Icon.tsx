import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';

import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the text or control beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const palette = usePalette();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={palette[color]} />;
}
