import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useOverlay } from '@/components/overlay/useOverlay';
import type { ToolState } from '@/domain/tool';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useToolIfConnected } from '@/stores/useConnectionStore';
import { GAP, RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';

/** Renders only while the connected tool is locked after a NOK. */
export function LockedToolBanner(): ReactElement | null {
  const { t } = useTranslation('setup');
  const styles = useStyles();
  const { setupService } = useServices();
  const { showToast } = useOverlay();
  const tool = useToolIfConnected();
  const unlockAction = useAction(async (lockedTool: ToolState) => {
    await setupService.unlockTool(lockedTool);
    showToast(t('lock.unlocked'));
  });

  if (!tool?.status.isLocked) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner tone="nok" icon="lock" title={t('lock.title')} message={t('lock.message')} />
      {/* A separate button, so that a stray touch on the text cannot end the lock-out. */}
      <Button
        icon="lock-open-variant-outline"
        label={t('lock.unlock')}
        isBusy={unlockAction.isPending}
        onPress={() => unlockAction.run(tool)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  container: { borderRadius: RADII.card, backgroundColor: palette.nokTint, overflow: 'hidden' },
  button: { marginHorizontal: GAP, marginBottom: GAP },
}));
