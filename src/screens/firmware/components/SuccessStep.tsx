import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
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
  const { toolSerial, baseline } = job;
  const hasChanges = hasUpgradeChanges(changes);

  return (
    <FirmwareStep
      step="done"
      job={job}
      action={
        hasChanges ? (
          <RemedyButtons job={job} changes={changes} />
        ) : (
          <Button icon="check" label={t('common:done')} onPress={navigation.goBack} />
        )
      }
    >
      <Card>
        <EmptyState
          icon={hasChanges ? 'alert-outline' : 'check-bold'}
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

/** A restore leaves the calibration factor as it is, so a changed factor has its own button. */
function RemedyButtons({ job: { snapshotId }, changes }: SuccessStepProps): ReactElement {
  const { t } = useTranslation(['firmware', 'calibration']);
  const navigation = useNavigation<ToolNavigation>();
  const hasPsetChanges = changes.changedSlots.length > 0;
  return (
    <ButtonRow>
      {snapshotId !== null && (
        <Button
          variant={hasPsetChanges ? 'primary' : 'secondary'}
          label={t('outcome.restoreSnapshot')}
          onPress={() => navigation.navigate('Restore', { backupId: snapshotId })}
        />
      )}
      {changes.factorChange && (
        <Button
          variant={hasPsetChanges ? 'secondary' : 'primary'}
          label={t('calibration:title')}
          onPress={() => navigation.navigate('Calibration')}
        />
      )}
    </ButtonRow>
  );
}

function BaselineComparison({ changedSlots, factorChange }: UpgradeChanges): ReactElement {
  const { t } = useTranslation('firmware');
  const { formatFactor } = useFormatters();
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
          accessible
          leading={changedIcon}
          title={t('outcome.factorChanged')}
          subtitle={t('outcome.factorRemedy', {
            previous: formatFactor(factorChange.previous),
            next: formatFactor(factorChange.next),
          })}
        />
      ) : (
        <ListRow leading={unchangedIcon} title={t('outcome.factorUnchanged')} />
      )}
    </ListCard>
  );
}
