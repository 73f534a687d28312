import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { FailureScreen } from '@/components/layout/FailureScreen';
import { OverlayProvider } from '@/components/overlay/OverlayProvider';
import { resolveLocale } from '@/domain/language';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { useAppQueryClient } from '@/hooks/useAppQueryClient';
import { useDeviceLanguageTags } from '@/hooks/useDeviceLanguageTags';
import { ServicesContext } from '@/hooks/useServices';
import { useStartup } from '@/hooks/useStartup';
import { LocaleProvider } from '@/i18n/LocaleProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Platform } from '@/platform/platform';
import type { Services } from '@/services/createServices';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function App({ platform }: { platform: Platform }): ReactElement {
  const startup = useStartup(platform);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {startup.phase === 'ready' && <StartedApp services={startup.services} />}
      {startup.phase === 'failed' && (
        <PresentationProviders platform={platform} settings={DEFAULT_SETTINGS}>
          <FailureScreen error={startup.error} onRetry={startup.retryStartup} />
        </PresentationProviders>
      )}
    </SafeAreaProvider>
  );
}

function StartedApp({ services }: { services: Services }): ReactElement {
  const settings = useStore(services.settingsService.store);
  const queryClient = useAppQueryClient(services.events);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <PresentationProviders platform={services.platform} settings={settings}>
          <ErrorBoundary>
            <OverlayProvider>
              <RootNavigator />
            </OverlayProvider>
          </ErrorBoundary>
        </PresentationProviders>
      </QueryClientProvider>
    </ServicesContext>
  );
}

interface PresentationProvidersProps {
  platform: Platform;
  settings: Settings;
  children: ReactNode;
}

function PresentationProviders({
  platform,
  settings,
  children,
}: PresentationProvidersProps): ReactElement {
  const deviceTags = useDeviceLanguageTags(platform.deviceInfo);
  return (
    <LocaleProvider locale={resolveLocale(settings.language, deviceTags)}>
      <ThemeProvider appearance={settings.appearance}>{children}</ThemeProvider>
    </LocaleProvider>
  );
}
