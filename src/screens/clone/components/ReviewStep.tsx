import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/ListCard';
import { SwitchRow } from '@/components/common/SwitchRow';
import type { Backup } from '@/domain/backup';
import { findBackupIncompatibility } from '@/domain/clone/backupCompatibility';
import { createRestorePlan, type RestorePlan } from '@/domain/clone/restorePlan';
import { validateWifiPassword } from '@/domain/setupValidation';
import { hasWifi } from '@/domain/toolModel';
import type { Action } from '@/hooks/useAction';
import type { ToolScreenProps } from '@/navigation/routes';
import { useConnectedTool } from '@/stores/useConnectionStore';

import { IncompatibleStep } from './IncompatibleStep';
import { PlanDifferences, PlanWarnings } from './PlanSummary';
import { RestoreSource } from './RestoreSource';
import { RestoreStep } from './RestoreStep';
import { RunningStep } from './RunningStep';
import { WifiOption } from './WifiOption';

export interface RestoreRequest {
  plan: RestorePlan;
  wifiPassword: string;
}

interface ReviewStepProps {
  initialBackup: Backup;
  isReplacement: boolean;
  restoreAction: Action<RestoreRequest>;
}

/** It stays mounted while `restoreAction` runs, so that a failure keeps the user's input. */
export function ReviewStep({
  initialBackup,
  isReplacement,
  restoreAction,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation('clone');
  const navigation = useNavigation<ToolScreenProps<'Restore'>['navigation']>();
  const tool = useConnectedTool();
  const [backup, setBackup] = useState(initialBackup);
  const [isWifiIncluded, setIsWifiIncluded] = useState(false);
  const [wifiPassword, setWifiPassword] = useState('');
  const [submitCount, setSubmitCount] = useState(0);

  const { info } = tool;
  const incompatibility = useMemo(() => findBackupIncompatibility(backup, info), [backup, info]);
  const plan = useMemo(
    () => createRestorePlan(backup, tool, { isReplacement, isWifiIncluded }),
    [backup, tool, isReplacement, isWifiIncluded],
  );
  const passwordErrorCode = plan.restoredWifi
    ? validateWifiPassword(wifiPassword, plan.restoredWifi.wifiSecurity)
    : undefined;

  function submitPlan(): void {
    if (passwordErrorCode) {
      setSubmitCount(submitCount + 1);
    } else {
      restoreAction.run({ plan, wifiPassword });
    }
  }

  if (incompatibility) {
    return (
      <IncompatibleStep
        backup={backup}
        incompatibility={incompatibility}
        isReplacement={isReplacement}
        onSelectSnapshot={setBackup}
      />
    );
  }
  if (restoreAction.isPending) {
    return <RunningStep />;
  }
  return (
    <RestoreStep
      step="review"
      submitCount={submitCount}
      action={
        <Button
          icon={isReplacement ? 'swap-horizontal' : 'backup-restore'}
          label={t(isReplacement ? 'review.confirmReplacement' : 'review.confirm')}
          onPress={submitPlan}
        />
      }
    >
      <RestoreSource backup={backup} onSelectSnapshot={setBackup} />
      <PlanWarnings plan={plan} />
      {backup.sourceSerial !== info.serial && (
        <ListCard>
          <SwitchRow
            title={t('review.replacement', { serial: backup.sourceSerial })}
            subtitle={t(isReplacement ? 'review.identityCopied' : 'review.identityKept')}
            value={isReplacement}
            onChange={value => navigation.setParams({ isReplacement: value })}
          />
        </ListCard>
      )}
      {backup.payload.wifi && hasWifi(info) && (
        <WifiOption
          wifi={backup.payload.wifi}
          isIncluded={isWifiIncluded}
          password={wifiPassword}
          errorCode={submitCount > 0 ? passwordErrorCode : undefined}
          onToggle={setIsWifiIncluded}
          onChangePassword={setWifiPassword}
        />
      )}
      <PlanDifferences plan={plan} />
      <Banner tone="info" message={t('review.neverRestored')} />
    </RestoreStep>
  );
}
