import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useOverlay } from '@/components/overlay/useOverlay';
import { findBlockingFailure } from '@/domain/firmware/upgradeCheck';
import { useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { CheckedUpgrade } from '@/services/firmware/upgradeState';

import { AnotherFileButton } from './AnotherFileButton';
import { CheckList } from './CheckList';
import { FirmwareStep } from './FirmwareStep';
import { VersionCard } from './VersionCard';

export function CheckStep({ job, check }: CheckedUpgrade): ReactElement {
  const { t } = useTranslation('firmware');
  const { upgradeService } = useServices();
  const { formatByteCount } = useFormatters();
  const { model, version, imageLength } = job.file;
  const isFileUsable = !check.failures.model && !check.failures.checksum;
  const hasPassed = !findBlockingFailure(check);

  return (
    <FirmwareStep
      step="check"
      job={job}
      action={
        isFileUsable ? (
          <InstallButton job={job} check={check} />
        ) : (
          <AnotherFileButton variant="primary" />
        )
      }
      onBack={() => upgradeService.resetState()}
    >
      <VersionCard
        label={t('check.chosenVersion')}
        version={version}
        description={t('check.package', { model, size: formatByteCount(imageLength) })}
      />
      <CheckList job={job} check={check} />
      {hasPassed && <WarningBanners job={job} check={check} />}
      {hasPassed && check.info.mode === 'application' && (
        <Banner tone="info" message={t('check.snapshotNote')} />
      )}
      {!hasPassed && <Banner tone="info" message={t('check.nothingSent')} />}
    </FirmwareStep>
  );
}

/** While the battery check fails, it repeats the checks instead. */
function InstallButton({ job, check }: CheckedUpgrade): ReactElement {
  const { t } = useTranslation('firmware');
  const { upgradeService } = useServices();
  const { confirmAction } = useOverlay();
  const { version } = job.file;
  const repeatChecks = useAction(() => upgradeService.selectFile(check.info, job.file));
  const startUpgrade = useAction(async () => {
    const isConfirmed =
      check.warnings.length === 0 ||
      (await confirmAction({
        title: t('check.confirmTitle', { version }),
        content: <WarningBanners job={job} check={check} />,
        confirmLabel: t('check.confirm'),
      }));
    if (isConfirmed) {
      await upgradeService.startUpgrade(check.info, job.file);
    }
  });

  return check.failures.battery ? (
    <Button
      icon="refresh"
      label={t('check.checkAgain')}
      isBusy={repeatChecks.isPending}
      onPress={() => repeatChecks.run()}
    />
  ) : (
    <Button
      icon="upload"
      label={t('check.install', { version })}
      isBusy={startUpgrade.isPending}
      onPress={() => startUpgrade.run()}
    />
  );
}

function WarningBanners({ job, check }: CheckedUpgrade): ReactElement[] {
  const { t } = useTranslation('firmware');
  const versions = { version: job.file.version, previousVersion: job.previousVersion };
  return check.warnings.map(warning => (
    <Banner key={warning} tone="warning" message={t(`warnings.${warning}`, versions)} />
  ));
}
