import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { HelpButton } from '@/components/common/HelpButton';
import { ActionBar } from '@/components/layout/ActionBar';
import { HeaderBar } from '@/components/layout/HeaderBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';

interface LiveResultsLayoutProps {
  subtitle: string | undefined;
  pauseButton: ReactNode;
  exportButton: ReactNode;
  children: ReactNode;
}

/** The buttons are in the action bar on a phone, and in the header beside Tool Home. */
export function LiveResultsLayout({
  subtitle,
  pauseButton,
  exportButton,
  children,
}: LiveResultsLayoutProps): ReactElement {
  const { t } = useTranslation('results');
  const isWideLayout = useIsWideLayout();
  const helpButton = <HelpButton topic="liveResults" />;

  if (isWideLayout) {
    const header = (
      <HeaderBar>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {t('live.title')}
          </AppText>
          {helpButton}
          <View style={styles.buttons}>
            <View style={styles.pauseButton}>{pauseButton}</View>
            {exportButton}
          </View>
        </View>
      </HeaderBar>
    );
    return <Screen header={header}>{children}</Screen>;
  }
  return (
    <Screen
      header={<ScreenHeader title={t('live.title')} subtitle={subtitle} action={helpButton} />}
      footer={
        <ActionBar>
          {pauseButton}
          {exportButton}
        </ActionBar>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  title: { flexGrow: 1 },
  buttons: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginVertical: 4 },
  // Wide enough for both of its labels, so that it does not move when it is pressed.
  pauseButton: { minWidth: 140 },
});
