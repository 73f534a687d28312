import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { hasUpgradeChanges, type UpgradeChanges } from '@/domain/firmware/upgradeChanges';
import type { UpgradeJob } from '@/domain/firmware/upgradeJob';
import { useFormatters } from '@/hooks/useFormatters';
import type { ToolNavigation } from '@/navigation/routes';

import { FirmwareStep } from './FirmwareStep';

interface SuccessStepProps {
  job: UpgradeJob;
  changes: UpgradeChanges;
}

export function SuccessStep({ job, changes }: SuccessStepProps): ReactElement {
  const { t } = useTranslation(['firmware', 'common']);
  const navigation = useNavigation<ToolNavigation>();
  const { toolSerial, snapshotId, baseline } = job;
  const hasChanges = hasUpgradeChanges(changes);

  return (
    <FirmwareStep
      step="finished"
      job={job}
      action={
        hasChanges && snapshotId ? (
          <Button
            icon="backup-restore"
            label={t('outcome.restoreSnapshot')}
            onPress={() => navigation.navigate('Restore', { backupId: snapshotId })}
          />
        ) : (
          <Button label={t('common:done')} onPress={navigation.goBack} />
        )
      }
    >
      <Card>
        <EmptyState
          icon={hasChanges ? 'alert-outline' : 'check-circle'}
          tone={hasChanges ? 'warning' : 'ok'}
          title={t('outcome.title', { version: job.file.version })}
          message={t(hasChanges ? 'outcome.changedMessage' : 'outcome.message', { toolSerial })}
        />
      </Card>
      {baseline ? (
        <BaselineComparison {...changes} />
      ) : (
        <Banner tone="warning" message={t('outcome.noBaseline')} />
      )}
    </FirmwareStep>
  );
}

function BaselineComparison({ changedSlots, factorChange }: UpgradeChanges): ReactElement {
  const { t } = useTranslation('firmware');
  const { formatNumber } = useFormatters();
  const navigation = useNavigation<ToolNavigation>();
  const unchangedIcon = <Icon name="check-circle" color="ok" />;
  const changedIcon = <Icon name="alert" color="warning" />;

  return (
    <ListCard>
      {changedSlots.length > 0 ? (
        <ListRow
          accessible
          leading={changedIcon}
          title={t('outcome.psetsChanged', {
            count: changedSlots.length,
            slots: changedSlots.join(', '),
          })}
          subtitle={t('outcome.psetsRemedy')}
        />
      ) : (
        <ListRow leading={unchangedIcon} title={t('outcome.psetsUnchanged')} />
      )}
      {factorChange ? (
        <ListRow
          hasChevron
          leading={changedIcon}
          title={t('outcome.factorChanged')}
          subtitle={t('outcome.factorRemedy', {
            previous: formatNumber(factorChange.previous, 3, 4),
            next: formatNumber(factorChange.next, 3, 4),
          })}
          onPress={() => navigation.navigate('Calibration')}
        />
      ) : (
        <ListRow leading={unchangedIcon} title={t('outcome.factorUnchanged')} />
      )}
    </ListCard>
  );
}
