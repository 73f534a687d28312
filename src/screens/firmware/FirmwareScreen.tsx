import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '@/components/overlay/useOverlay';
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
  const { t } = useTranslation('firmware');
  const { upgradeService } = useServices();
  const { confirmAction } = useOverlay();
  const info = useConnectionStore(getSessionInfo);
  const upgrade = useUpgradeStore(state => state);
  const isUnplugged = upgrade.phase === 'idle' && !info;

  usePreventRemove(upgrade.phase === 'running', async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('leave.title'),
      subtitle: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      cancelLabel: t('leave.cancel'),
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (isUnplugged) {
      navigation.popToTop();
    }
  }, [isUnplugged, navigation]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => upgradeService.resetState()),
    [navigation, upgradeService],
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
