import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import type { AppErrorCode } from '@/domain/appError';
import { hasUpgradeChanges, type UpgradeChanges } from '@/domain/firmware/upgradeChanges';
import { isImageSent, type UpgradeJob } from '@/domain/firmware/upgradeJob';
import type { ToolInfo } from '@/domain/tool';
import { useAction } from '@/hooks/useAction';
import { useFailureText } from '@/hooks/useFailureText';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { ToolNavigation } from '@/navigation/routes';
import { getSessionInfo } from '@/services/ConnectionService';
import { useConnectionStore } from '@/stores/useConnectionStore';

import { FirmwareStep } from './FirmwareStep';

interface SuccessStepProps {
  job: UpgradeJob;
  changes: UpgradeChanges;
}

export function SuccessStep({ job, changes }: SuccessStepProps): ReactElement {
  const { t } = useTranslation(['firmware', 'common']);
  const navigation = useNavigation<ToolNavigation>();
  const { toolSerial, snapshotId, baseline } = job;
  const title = t('outcome.title', { version: job.file.version });

  if (!hasUpgradeChanges(changes)) {
    const messageKey = baseline ? 'outcome.unchangedMessage' : 'outcome.uncheckedMessage';
    return (
      <FirmwareStep
        step="finished"
        job={job}
        action={<Button label={t('common:done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          icon="check-circle"
          tone="ok"
          title={title}
          message={t(messageKey, { toolSerial })}
        />
      </FirmwareStep>
    );
  }
  return (
    <FirmwareStep
      step="finished"
      job={job}
      action={
        snapshotId !== null && (
          <Button
            icon="backup-restore"
            label={t('outcome.restoreSnapshot')}
            onPress={() => navigation.navigate('Restore', { backupId: snapshotId })}
          />
        )
      }
    >
      <EmptyState
        icon="alert-outline"
        tone="warning"
        title={title}
        message={t('outcome.changedMessage', { toolSerial })}
      />
      <ChangedSettings {...changes} />
    </FirmwareStep>
  );
}

function ChangedSettings({ changedSlots, factorChange }: UpgradeChanges): ReactElement {
  const { t } = useTranslation('firmware');
  const { formatNumber } = useFormatters();
  const navigation = useNavigation<ToolNavigation>();
  return (
    <ListCard>
      {changedSlots.length > 0 && (
        <ListRow
          accessible
          leading={<IconTile icon="tune-variant" tone="warning" />}
          title={t('outcome.psetsChanged', {
            count: changedSlots.length,
            slots: changedSlots.join(', '),
          })}
          subtitle={t('outcome.psetsRemedy')}
        />
      )}
      {factorChange && (
        <ListRow
          hasChevron
          leading={<IconTile icon="scale-balance" tone="warning" />}
          title={t('outcome.factorChanged')}
          subtitle={t('outcome.factorRemedy', {
            previous: formatNumber(factorChange.previous, 3, 4),
            next: formatNumber(factorChange.next, 3, 4),
          })}
          onPress={() => navigation.navigate('Calibration')}
        />
      )}
    </ListCard>
  );
}

interface FailureStepProps {
  job: UpgradeJob;
  failureCode: AppErrorCode;
}

export function FailureStep({ job, failureCode }: FailureStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, remedy } = useFailureText()(failureCode);
  return (
    <FirmwareStep
      step={isImageSent(job) ? 'verify' : 'send'}
      job={job}
      action={<Button label={t('close')} onPress={navigation.goBack} />}
    >
      <EmptyState icon="alert-circle-outline" tone="nok" title={title} message={remedy}>
        <RetryButton job={job} />
      </EmptyState>
    </FirmwareStep>
  );
}

/** Returns to the checks of the same file. Renders only while the tool is connected. */
function RetryButton({ job }: { job: UpgradeJob }): ReactElement | null {
  const { t } = useTranslation();
  const { upgradeService } = useServices();
  const info = useConnectionStore(getSessionInfo);
  const selectFile = useAction((toolInfo: ToolInfo) =>
    upgradeService.selectFile(toolInfo, job.file),
  );
  return (
    info && (
      <Button
        variant="secondary"
        icon="refresh"
        label={t('retry')}
        isBusy={selectFile.isPending}
        onPress={() => selectFile.run(info)}
      />
    )
  );
}
