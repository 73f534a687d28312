import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/common/QueryContent';
import { useOverlay } from '@/components/overlay/useOverlay';
import type { RestorePlan } from '@/domain/clone/restorePlan';
import { useAction } from '@/hooks/useAction';
import { useBackup } from '@/hooks/useBackups';
import { useServices } from '@/hooks/useServices';
import type { ToolScreenProps } from '@/navigation/routes';

import { DoneStep } from './components/DoneStep';
import { MissingBackup } from './components/MissingBackup';
import { RestoreStep } from './components/RestoreStep';
import { type RestoreRequest, ReviewStep } from './components/ReviewStep';

interface CompletedRestore {
  plan: RestorePlan;
  /** The Library can reuse this route with new `params`, which begin another restore. */
  params: object;
}

export function RestoreScreen({ route, navigation }: ToolScreenProps<'Restore'>): ReactElement {
  const { t } = useTranslation('clone');
  const { restoreService } = useServices();
  const { showToast } = useOverlay();
  const { params } = route;
  const query = useBackup(params.backupId);
  const [completed, setCompleted] = useState<CompletedRestore | null>(null);

  const restoreAction = useAction(async ({ plan, wifiPassword }: RestoreRequest) => {
    await restoreService.runRestore(plan, wifiPassword);
    setCompleted({ plan, params });
    if (!navigation.isFocused()) {
      showToast(t('done.title'));
    }
  });

  if (completed?.params === params) {
    return <DoneStep plan={completed.plan} />;
  }
  if (query.data) {
    return (
      <ReviewStep
        key={query.data.id}
        initialBackup={query.data}
        isReplacement={params.isReplacement ?? false}
        restoreAction={restoreAction}
      />
    );
  }
  return (
    <RestoreStep step="review">
      <QueryContent query={query}>{() => <MissingBackup />}</QueryContent>
    </RestoreStep>
  );
}
