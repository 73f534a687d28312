import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, SCREEN_MARGIN } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for the next action. */
  children?: ReactNode;
}

/** A centred icon, sentence and next action, for empty, failed and finished states. */
export function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="lead" color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const MAX_CONTENT_WIDTH = 340;

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 24,
  },
  texts: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: 6 },
  actions: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: GAP },
});
