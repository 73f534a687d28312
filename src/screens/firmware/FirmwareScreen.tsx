import { type ReactElement, useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import type { ToolScreenProps } from '@/navigation/routes';
import { getSessionInfo } from '@/services/ConnectionService';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { useUpgradeStore } from '@/stores/useFirmwareStore';

import { CheckStep } from './components/CheckStep';
import { FailureStep } from './components/FailureStep';
import { FileStep } from './components/FileStep';
import { InterruptedStep } from './components/InterruptedStep';
import { RunningStep } from './components/RunningStep';
import { SuccessStep } from './components/SuccessStep';

/** The route outlives the connection, which ends at each of an upgrade's reboots. */
export function FirmwareScreen({ navigation }: ToolScreenProps<'Firmware'>): ReactElement | null {
  const { upgradeService } = useServices();
  const info = useConnectionStore(getSessionInfo);
  const upgrade = useUpgradeStore(state => state);
  const isUnplugged = upgrade.phase === 'idle' && !info;
  const hasFactorChange = upgrade.phase === 'succeeded' && upgrade.changes.factorChange !== null;

  useEffect(() => {
    if (isUnplugged) {
      navigation.popToTop();
    }
  }, [isUnplugged, navigation]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        // Restore ends by closing this screen too. Tool Home must then still warn of the factor.
        if (navigation.isFocused() || !hasFactorChange) {
          upgradeService.resetState();
        }
      }),
    [navigation, upgradeService, hasFactorChange],
  );

  switch (upgrade.phase) {
    case 'idle':
      return info && <FileStep info={info} />;
    case 'checked':
      return <CheckStep {...upgrade} />;
    case 'running':
      return <RunningStep {...upgrade} />;
    case 'interrupted':
      return <InterruptedStep {...upgrade} />;
    case 'succeeded':
      return <SuccessStep {...upgrade} />;
    case 'failed':
      return <FailureStep {...upgrade} />;
  }
}
