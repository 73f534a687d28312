import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/brand/Logo';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { SignInFailureBanner } from './SignInFailureBanner';

interface SignInLayoutProps {
  title: string;
  message: string;
  /** The failure of the last request, or null. A field shows its own errors. */
  requestError: unknown;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit(): void;
  children: ReactNode;
}

/** The frame that both sign-in steps share. */
export function SignInLayout({
  title,
  message,
  requestError,
  submitLabel,
  isSubmitting,
  onSubmit,
  children,
}: SignInLayoutProps): ReactElement {
  const { t } = useTranslation('account');
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        <ActionBar>
          <Button label={submitLabel} isBusy={isSubmitting} onPress={onSubmit} />
        </ActionBar>
      }
    >
      <ScreenScrollView>
        <View style={styles.introduction}>
          {!isKeyboardVisible && <Logo size={56} />}
          <View style={styles.texts}>
            <AppText role="heading" variant="pageTitle" maxFontSizeMultiplier={1.4}>
              {title}
            </AppText>
            <AppText variant="lead" color="secondaryText">
              {message}
            </AppText>
          </View>
        </View>
        <SignInFailureBanner error={requestError} />
        {children}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SCREEN_MARGIN, paddingVertical: 8 },
  texts: { gap: 4 },
});
