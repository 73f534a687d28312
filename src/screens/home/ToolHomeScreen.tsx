import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Wordmark } from '@/components/brand/Wordmark';
import { Tag } from '@/components/common/Tag';
import { HeaderBar } from '@/components/layout/HeaderBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { LockedToolBanner } from '@/components/tool/LockedToolBanner';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { GAP } from '@/theme/metrics';

import { ActivePsetCard } from './components/ActivePsetCard';
import { CalibrationCard } from './components/CalibrationCard';
import { ExternalChangeBanner } from './components/ExternalChangeBanner';
import { FirmwareBanner } from './components/FirmwareBanner';
import { HomeTiles } from './components/HomeTiles';
import { LiveResultsCard } from './components/LiveResultsCard';
import { PsetsCard } from './components/PsetsCard';
import { StatisticsCard } from './components/StatisticsCard';
import { ToolHero } from './components/ToolHero';

export function ToolHomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const isViaController = useConnectionStore(state => !!state.info?.controllerSerial);

  return (
    <Screen
      header={
        <HeaderBar>
          <View style={styles.header}>
            <Wordmark />
            <Tag tone="ok" icon="usb" label={t(isViaController ? 'viaController' : 'connected')} />
          </View>
        </HeaderBar>
      }
    >
      <ScreenScrollView>
        <ToolHero />
        {/* Each notice renders only while it applies. */}
        <LockedToolBanner />
        <ExternalChangeBanner />
        <FirmwareBanner />
        <ActivePsetCard />
        <View style={styles.cards}>
          <LiveResultsCard />
          <PsetsCard />
          <StatisticsCard />
          <CalibrationCard />
        </View>
        <HomeTiles />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
