import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/palettes';
import { TEXT_VARIANTS } from '@/theme/typography';

import { AppText } from './AppText';

interface MeasurementProps {
  /** Already formatted. An angle's degree sign belongs here. */
  value: string;
  unit?: string;
  variant?: 'figureLarge' | 'figure' | 'figureSmall';
  color?: ColorName;
  align?: 'center' | 'right';
}

/** A number in the figure typeface, followed by its unit. */
export function Measurement({
  value,
  unit,
  variant = 'figureSmall',
  color,
  align,
}: MeasurementProps): ReactElement {
  return (
    <AppText variant={variant} color={color} align={align} maxFontSizeMultiplier={1.5}>
      {value}
      {unit !== undefined && (
        // Android applies a nested line height to the whole line, so it must equal the value's.
        <AppText
          variant="label"
          color="secondaryText"
          maxFontSizeMultiplier={1.5}
          style={{ lineHeight: TEXT_VARIANTS[variant].lineHeight }}
        >
          {`\u00A0${unit}`}
        </AppText>
      )}
    </AppText>
  );
}
