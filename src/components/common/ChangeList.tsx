import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GAP, RADII, SCREEN_MARGIN } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Measurement } from './Measurement';

/** One changed field, with its values already formatted. */
export interface Change {
  label: string;
  /** Null if the field is new. */
  previous: string | null;
  /** Null if the field was removed. */
  next: string | null;
  /** Marks the values as numbers. Use an empty string for a number that has no separate unit. */
  unit?: string;
}

/** Old and new values, for confirmations and the audit log. Place it on a surface. */
export function ChangeList({ changes }: { changes: Change[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {changes.map((change, index) => (
        <ChangeRow key={index} change={change} isFirst={index === 0} />
      ))}
    </View>
  );
}

function ChangeRow({ change, isFirst }: { change: Change; isFirst: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, previous, next, unit } = change;

  return (
    <View
      accessible
      role="group"
      aria-label={t(previous === null ? 'newValue' : 'change', {
        label,
        previous,
        next: next === null ? t('none') : `${next} ${unit ?? ''}`.trim(),
      })}
      style={[styles.row, !isFirst && styles.divided]}
    >
      <AppText variant="lead" style={styles.text}>
        {label}
      </AppText>
      <View style={styles.values}>
        {previous !== null && (
          <>
            <AppText variant="lead" color="secondaryText" style={styles.previous}>
              {previous}
            </AppText>
            <Icon name="arrow-right" size={16} color="secondaryText" />
          </>
        )}
        {next !== null && unit !== undefined ? (
          <Measurement value={next} unit={unit || undefined} />
        ) : (
          <AppText variant="rowTitle" align="right" style={styles.text}>
            {next ?? t('none')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  list: {
    paddingHorizontal: SCREEN_MARGIN,
    borderRadius: RADII.button,
    backgroundColor: palette.field,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP,
    paddingVertical: GAP,
  },
  divided: { borderTopWidth: 1, borderColor: palette.border },
  values: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
  },
  text: { flexShrink: 1 },
  previous: { flexShrink: 1, textDecorationLine: 'line-through' },
}));
