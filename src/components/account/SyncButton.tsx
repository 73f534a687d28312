import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { useOverlay } from '@/components/overlay/useOverlay';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useSyncStore } from '@/stores/useSyncStore';

/** "Sync now", with "Updates available" after a change notice. */
export function SyncButton(): ReactElement {
  const { t } = useTranslation('account');
  const { syncService } = useServices();
  const { showToast } = useOverlay();
  const { isSyncing, noticeCount, errorCode } = useSyncStore(state => state);
  const syncAction = useAction(async () => {
    const isSynced = await syncService.syncCatalogues();
    if (isSynced) {
      showToast(t('sync.done'));
    }
  });
  const idleLabel = errorCode ? t('tryAgain') : t('sync.start');

  return (
    <View style={styles.column}>
      {noticeCount > 0 && (
        <View accessible role="status" aria-live="polite" style={styles.notice}>
          <Icon name="cloud-download-outline" size={18} color="warning" />
          <AppText variant="bodyStrong" color="warning" style={styles.noticeText}>
            {t('sync.updatesAvailable')}
          </AppText>
        </View>
      )}
      <Button
        icon="sync"
        label={isSyncing ? t('sync.running') : idleLabel}
        isBusy={isSyncing}
        onPress={syncAction.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 8 },
  notice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  noticeText: { flexShrink: 1 },
});
