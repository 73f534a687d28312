import { useNavigation } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '@/components/overlay/useOverlay';
import { type FirmwareOption, getPackageName } from '@/domain/firmware/firmwareOption';
import type { UpgradeJob } from '@/domain/firmware/upgradeJob';
import type { RootNavigation } from '@/navigation/routes';
import { getSessionInfo } from '@/services/ConnectionService';

import { useServices } from './useServices';

/** Keeps the tab's first screen below the one that opens, and reuses that one if it is open. */
const NESTED_OPTIONS = { initial: false, pop: true };

export function useFirmwareOptions(): UseQueryResult<FirmwareOption[]> {
  const { firmwareFileService } = useServices();
  return useQuery({
    queryKey: ['firmware', 'options'],
    queryFn: () => firmwareFileService.listOptions(),
  });
}

export function useUpgradeJobs(): UseQueryResult<UpgradeJob[]> {
  const { upgradeService } = useServices();
  return useQuery({
    queryKey: ['firmware', 'jobs'],
    queryFn: () => upgradeService.listJobs(),
    // A cached job would flash up as unfinished on the next visit to Connect.
    gcTime: 0,
  });
}

/** Returns the function that checks, stores and shows a package. It deletes `cachedPath`. */
export function useOpenFirmwareFile(): (cachedPath: string) => Promise<void> {
  const { t } = useTranslation('firmware');
  const { connectionService, upgradeService } = useServices();
  const { showToast } = useOverlay();
  const navigation = useNavigation<RootNavigation>();

  return useCallback(
    async cachedPath => {
      const file = await upgradeService.openPackage(cachedPath);
      if (getSessionInfo(connectionService.store.getState()) && !upgradeService.isRunning) {
        navigation.navigate(
          'Tabs',
          { screen: 'ToolTab', params: { screen: 'Firmware', ...NESTED_OPTIONS } },
          { pop: true },
        );
      } else {
        navigation.navigate(
          'Tabs',
          { screen: 'SettingsTab', params: { screen: 'FirmwareDownloads', ...NESTED_OPTIONS } },
          { pop: true },
        );
        showToast(t('downloads.saved', { name: getPackageName(file) }));
      }
    },
    [connectionService, upgradeService, navigation, showToast, t],
  );
}
