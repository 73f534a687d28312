import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, MIN_TOUCH_SIZE, RADII } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const NOTICE_ICONS = {
  ok: 'check-circle',
  nok: 'alert-circle',
  warning: 'alert-outline',
  info: 'information-outline',
} satisfies Record<string, IconName>;

export type NoticeTone = keyof typeof NOTICE_ICONS;

interface BannerProps {
  tone: NoticeTone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Shown as a link. The whole banner is its touch target. */
  action?: { label: string; onPress(): void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  const palette = usePalette();
  const style = [styles.banner, { backgroundColor: palette[`${tone}Tint`] }];
  const content = (
    <>
      <Icon name={icon ?? NOTICE_ICONS[tone]} color={tone} />
      <View style={[styles.texts, message === undefined && styles.singleLine]}>
        {title !== undefined && (
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
        )}
        {message !== undefined && <AppText>{message}</AppText>}
        {action && (
          <AppText variant="bodyStrong" style={styles.link}>
            {action.label}
          </AppText>
        )}
      </View>
    </>
  );

  return action ? (
    <Touchable onPress={action.onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role={tone === 'nok' ? 'alert' : 'status'} aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: GAP,
    paddingHorizontal: 14,
    paddingVertical: 13,
    borderRadius: RADII.tile,
  },
  texts: { flex: 1, rowGap: 2, paddingTop: 1 },
  singleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  title: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
