import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import type { AppErrorCode } from '@/domain/appError';
import { isImageSent, type UpgradeJob } from '@/domain/firmware/upgradeJob';
import type { ToolInfo } from '@/domain/tool';
import { useAction } from '@/hooks/useAction';
import { useFailureText } from '@/hooks/useFailureText';
import { useServices } from '@/hooks/useServices';
import { getSessionInfo } from '@/services/ConnectionService';
import { useConnectionStore } from '@/stores/useConnectionStore';

import { FirmwareStep } from './FirmwareStep';

interface FailureStepProps {
  job: UpgradeJob;
  failureCode: AppErrorCode;
}

/** While the tool is connected, Retry returns to the checks of the same file. */
export function FailureStep({ job, failureCode }: FailureStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { upgradeService } = useServices();
  const getFailureText = useFailureText();
  const sessionInfo = useConnectionStore(getSessionInfo);
  const selectFile = useAction((info: ToolInfo) => upgradeService.selectFile(info, job.file));
  const { title, remedy } = getFailureText(failureCode);

  return (
    <FirmwareStep
      step={isImageSent(job) ? 'verify' : 'send'}
      job={job}
      action={
        sessionInfo ? (
          <Button
            icon="refresh"
            label={t('retry')}
            isBusy={selectFile.isPending}
            onPress={() => selectFile.run(sessionInfo)}
          />
        ) : (
          <Button label={t('close')} onPress={navigation.goBack} />
        )
      }
    >
      <Card>
        <EmptyState icon="alert-circle-outline" tone="nok" title={title} message={remedy} />
      </Card>
    </FirmwareStep>
  );
}
