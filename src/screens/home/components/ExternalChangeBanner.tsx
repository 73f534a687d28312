import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { SheetContent } from '@/components/overlay/SheetContent';
import { useOverlay } from '@/components/overlay/useOverlay';
import { ConfigurationChanges } from '@/components/tool/ConfigurationChanges';
import type { ExternalChange } from '@/domain/clone/externalChange';
import { useAction } from '@/hooks/useAction';
import { useExternalChange } from '@/hooks/useBackups';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { ToolNavigation } from '@/navigation/routes';
import { useConnectedTool } from '@/stores/useConnectionStore';

type Decision = 'keep' | 'undo';

/** Renders until the user has kept or overwritten the edits made elsewhere. */
export function ExternalChangeBanner(): ReactElement | null {
  const { t } = useTranslation('clone');
  const navigation = useNavigation<ToolNavigation>();
  const { snapshotService } = useServices();
  const { showSheet } = useOverlay();
  const toolSerial = useConnectedTool().info.serial;
  const externalChange = useExternalChange(toolSerial).data;

  const reviewAction = useAction(async (change: ExternalChange) => {
    const decision = await showSheet<Decision>(close => (
      <ExternalChangeSheet change={change} onDecide={close} />
    ));
    if (decision === 'keep') {
      await snapshotService.dismissExternalChange(toolSerial);
    } else if (decision === 'undo') {
      navigation.navigate('Restore', { backupId: change.snapshotId });
    }
  });

  if (!externalChange) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="compare-horizontal"
      title={t('externalChange.title')}
      action={{ label: t('externalChange.view'), onPress: () => reviewAction.run(externalChange) }}
    />
  );
}

interface ExternalChangeSheetProps {
  change: ExternalChange;
  onDecide(decision: Decision): void;
}

function ExternalChangeSheet({ change, onDecide }: ExternalChangeSheetProps): ReactElement {
  const { t } = useTranslation('clone');
  const { formatDateTime } = useFormatters();
  return (
    <SheetContent
      title={t('externalChange.title')}
      subtitle={t('externalChange.message', { date: formatDateTime(change.snapshotCreatedAt) })}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('externalChange.undo')}
            onPress={() => onDecide('undo')}
          />
          <Button label={t('externalChange.keep')} onPress={() => onDecide('keep')} />
        </ButtonRow>
      }
    >
      <ConfigurationChanges previous={change.previous} next={change.next} />
    </SheetContent>
  );
}
