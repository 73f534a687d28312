import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ListCard } from '@/components/common/ListCard';
import type { BackupIncompatibility } from '@/domain/clone/backupCompatibility';
import type { ToolNavigation } from '@/navigation/routes';
import { useConnectedTool } from '@/stores/useConnectionStore';

import { RestoreSource, type RestoreSourceProps } from './RestoreSource';
import { RestoreStep } from './RestoreStep';
import { SlotIssuesBanner } from './SlotIssuesBanner';

interface IncompatibleStepProps extends RestoreSourceProps {
  incompatibility: BackupIncompatibility;
  isReplacement: boolean;
}

export function IncompatibleStep({
  backup,
  incompatibility,
  isReplacement,
  onSelectSnapshot,
}: IncompatibleStepProps): ReactElement {
  const { t } = useTranslation(['clone', 'failures']);
  const navigation = useNavigation<ToolNavigation>();
  const { info } = useConnectedTool();
  const { reason, failingSlots } = incompatibility;

  return (
    <RestoreStep
      step="review"
      action={
        reason === 'firmware' ? (
          <Button
            icon="chip"
            label={t('incompatible.openFirmware')}
            onPress={() => navigation.navigate('Firmware')}
          />
        ) : (
          <Button
            label={t('incompatible.chooseAnother')}
            onPress={() => navigation.popTo(isReplacement ? 'ReplaceTool' : 'Clone')}
          />
        )
      }
    >
      <ListCard>
        <EmptyState
          icon="cancel"
          tone="nok"
          title={t('failures:incompatible_tool.title')}
          message={t(`incompatible.${reason}.message`, {
            sourceModel: backup.model,
            sourceVersion: backup.firmwareVersion,
            model: info.model,
            version: info.firmwareVersion,
          })}
        />
      </ListCard>
      <RestoreSource backup={backup} onSelectSnapshot={onSelectSnapshot} />
      {failingSlots.map(slotIssues => (
        <SlotIssuesBanner key={slotIssues.slot} tone="nok" {...slotIssues} />
      ))}
    </RestoreStep>
  );
}
