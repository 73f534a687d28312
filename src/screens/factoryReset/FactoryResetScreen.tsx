import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextField } from '@/components/form/TextField';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useOverlay } from '@/components/overlay/useOverlay';
import { ConnectedToolHeader } from '@/components/tool/ConnectedToolHeader';
import { isResetWord, RESET_WORD } from '@/domain/clone/resetWord';
import { getToolName } from '@/domain/tool';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { ToolScreenProps } from '@/navigation/routes';
import { useConnectedTool } from '@/stores/useConnectionStore';

import { ResetEffects } from './components/ResetEffects';

export function FactoryResetScreen({ navigation }: ToolScreenProps<'FactoryReset'>): ReactElement {
  const { t } = useTranslation('clone');
  const { factoryResetService } = useServices();
  const { showToast } = useOverlay();
  const tool = useConnectedTool();
  const [isBackupRequested, setIsBackupRequested] = useState(true);
  const [typedWord, setTypedWord] = useState('');
  const [submitCount, setSubmitCount] = useState(0);
  const isConfirmed = isResetWord(typedWord);
  const backupName = t('reset.backupName', { toolName: getToolName(tool) });

  const resetAction = useAction(async () => {
    await factoryResetService.resetTool(tool, isBackupRequested ? backupName : null);
    showToast(t(isBackupRequested ? 'reset.doneWithBackup' : 'reset.done'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<ConnectedToolHeader title={t('reset.title')} helpTopic="clone" />}
      footer={
        <ActionBar>
          <Button
            variant="destructive"
            icon="restore-alert"
            label={t('reset.confirm')}
            isBusy={resetAction.isPending}
            onPress={() => (isConfirmed ? resetAction.run() : setSubmitCount(submitCount + 1))}
          />
        </ActionBar>
      }
    >
      <ScreenScrollView submitCount={submitCount}>
        <ResetEffects tool={tool} />
        <ListCard>
          <SwitchRow
            leading={<IconTile icon="content-copy" tone="violet" />}
            title={t('reset.backUpFirst')}
            subtitle={t('reset.backupHint', { name: backupName })}
            value={isBackupRequested}
            onChange={setIsBackupRequested}
          />
        </ListCard>
        <Card>
          <TextField
            label={t('reset.wordLabel', { word: RESET_WORD })}
            value={typedWord}
            errorMessage={
              submitCount > 0 && !isConfirmed
                ? t('reset.wordError', { word: RESET_WORD })
                : undefined
            }
            autoCapitalize="characters"
            autoComplete="off"
            returnKeyType="done"
            onChangeText={setTypedWord}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
