import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

export function Spinner({ color = 'text' }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return <ActivityIndicator aria-label={t('loading')} color={palette[color]} />;
}
