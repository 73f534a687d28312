import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupPsetRow } from '@/components/backup/BackupPsetRow';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import type { RestorePlan } from '@/domain/clone/restorePlan';
import { hasWifi } from '@/domain/toolModel';
import type { ToolNavigation } from '@/navigation/routes';

import { PlanWarnings } from './PlanSummary';
import { RestoreStep } from './RestoreStep';

export function DoneStep({ plan }: { plan: RestorePlan }): ReactElement {
  const { t } = useTranslation(['clone', 'setup', 'common']);
  const navigation = useNavigation<ToolNavigation>();
  const { psets, activeSlot } = plan.next;
  const activePset = psets.find(({ slot }) => slot === activeSlot);

  return (
    <RestoreStep
      step="done"
      action={
        <Button icon="check" label={t('common:done')} onPress={() => navigation.popToTop()} />
      }
    >
      <ListCard>
        <EmptyState
          icon="check-bold"
          tone="ok"
          title={t('done.title')}
          message={t('done.message')}
        />
      </ListCard>
      <PlanWarnings plan={plan} />
      <ListCard>
        {activePset && <BackupPsetRow isActive {...activePset} />}
        <ListRow accessible title={t('setup:changes.psets')} trailing={String(psets.length)} />
        {hasWifi(plan.toolInfo) && (
          <ListRow
            accessible
            title={t('setup:wifi.title')}
            trailing={t(plan.restoredWifi ? 'done.restored' : 'done.unchanged')}
          />
        )}
        <ListRow accessible title={t('done.calibration')} trailing={t('done.unchanged')} />
      </ListCard>
    </RestoreStep>
  );
}
