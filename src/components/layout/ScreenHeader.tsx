import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { HeaderBar } from './HeaderBar';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** An `IconButton`. */
  action?: ReactNode;
}

/** A centred title with a back button. */
export function ScreenHeader({ title, subtitle, action }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBar
      leading={<IconButton icon="chevron-left" label={t('back')} onPress={navigation.goBack} />}
      trailing={<View style={styles.action}>{action}</View>}
    >
      <AppText role="heading" variant="header" align="center" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color="secondaryText" align="center" maxFontSizeMultiplier={1.5}>
          {subtitle}
        </AppText>
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
});
