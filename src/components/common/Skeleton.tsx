import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GAP, RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';

import { Card } from './Card';

/** The outline of a list that is still loading. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card accessible role="progressbar" aria-label={t('loading')} style={styles.card}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.titleLine]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(palette => ({
  card: { gap: 20 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  tile: { width: 40, height: 40, borderRadius: RADII.tile, backgroundColor: palette.track },
  lines: { flex: 1, gap: 8 },
  line: { width: '75%', height: 10, borderRadius: RADII.pill, backgroundColor: palette.field },
  titleLine: { width: '45%', height: 12, backgroundColor: palette.track },
}));
