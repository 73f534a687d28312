import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useOverlay } from '@/components/overlay/useOverlay';
import { getSentPercent, isImageSent, type UpgradeJob } from '@/domain/firmware/upgradeJob';
import { useAction } from '@/hooks/useAction';
import { useUpgradeJobs } from '@/hooks/useFirmware';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { UsbDevice } from '@/platform/usbSerial';

interface UnfinishedUpgradesProps {
  /** The device that Resume connects to. */
  device: UsbDevice | undefined;
}

export function UnfinishedUpgrades({ device }: UnfinishedUpgradesProps): ReactElement[] {
  const jobs = useUpgradeJobs().data ?? [];
  return jobs.map(job => <UpgradeBanner key={job.toolSerial} job={job} device={device} />);
}

function UpgradeBanner({
  job,
  device,
}: UnfinishedUpgradesProps & { job: UpgradeJob }): ReactElement {
  const { t } = useTranslation('firmware');
  const { formatPercent } = useFormatters();
  const { connectionService, upgradeService } = useServices();
  const { confirmAction } = useOverlay();

  const resumeUpgrade = useAction(async (attachedDevice: UsbDevice) => {
    await connectionService.connect(attachedDevice);
    const { phase, info } = connectionService.store.getState();
    if (phase === 'bootloader' && info?.serial === job.toolSerial) {
      await upgradeService.startUpgrade(info, job.file);
    }
  });
  const dismissJob = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('connect.dismissTitle'),
      subtitle: t('connect.dismissMessage'),
      confirmLabel: t('connect.dismiss'),
    });
    if (isConfirmed) {
      await upgradeService.deleteJob(job.toolSerial);
    }
  });

  return (
    <Banner
      tone="warning"
      icon="chip"
      title={t('connect.unfinishedTitle')}
      message={t(isImageSent(job) ? 'connect.unconfirmedMessage' : 'connect.unfinishedMessage', {
        toolSerial: job.toolSerial,
        version: job.file.version,
        percent: formatPercent(getSentPercent(job) / 100),
      })}
      action={
        device
          ? { label: t('resume'), onPress: () => resumeUpgrade.run(device) }
          : { label: t('connect.dismiss'), onPress: () => dismissJob.run() }
      }
    />
  );
}
