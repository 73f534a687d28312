import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type NoticeTone } from '@/components/common/Banner';
import { findNewerListedFirmware } from '@/domain/firmware/firmwareOption';
import { hasUpgradeChanges } from '@/domain/firmware/upgradeChanges';
import { useFirmwareListing } from '@/hooks/useCatalogues';
import type { ToolNavigation } from '@/navigation/routes';
import { useConnectedTool } from '@/stores/useConnectionStore';
import { useUpgradeStore } from '@/stores/useFirmwareStore';

/** Announces an upgrade's outcome that the user has not closed, or else a newer listed version. */
export function FirmwareBanner(): ReactElement | null {
  const { t } = useTranslation('firmware');
  const navigation = useNavigation<ToolNavigation>();
  const notice = useFirmwareNotice();
  return (
    notice && (
      <Banner
        {...notice}
        icon="chip"
        action={{ label: t('home.view'), onPress: () => navigation.navigate('Firmware') }}
      />
    )
  );
}

function useFirmwareNotice(): { tone: NoticeTone; title: string } | null {
  const { t } = useTranslation('firmware');
  const { info } = useConnectedTool();
  const upgrade = useUpgradeStore(state => state);
  const newerFirmware = findNewerListedFirmware(useFirmwareListing().data ?? [], info);

  if (upgrade.phase === 'failed') {
    return { tone: 'nok', title: t('home.failed') };
  }
  if (upgrade.phase === 'succeeded') {
    return hasUpgradeChanges(upgrade.changes)
      ? { tone: 'warning', title: t('home.changed') }
      : { tone: 'ok', title: t('outcome.title', { version: upgrade.job.file.version }) };
  }
  return newerFirmware
    ? { tone: 'info', title: t('home.available', { version: newerFirmware.version }) }
    : null;
}
