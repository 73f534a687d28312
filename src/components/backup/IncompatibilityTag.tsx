import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/common/Tag';
import type { BackupContent } from '@/domain/backup';
import { findIncompatibilityReason } from '@/domain/clone/backupCompatibility';
import { useConnectionStore } from '@/stores/useConnectionStore';

/** Renders only while the connected tool is incompatible with `backup`. Place it in a `ListRow`. */
export function IncompatibilityTag({ backup }: { backup: BackupContent }): ReactElement | null {
  const { t } = useTranslation('clone');
  const toolInfo = useConnectionStore(state => (state.phase === 'connected' ? state.info : null));
  const reason = toolInfo && findIncompatibilityReason(backup, toolInfo);
  return (
    reason && (
      <View style={styles.tag}>
        <Tag tone="warning" label={t(`incompatible.${reason}.tag`)} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  tag: { marginTop: 4 },
});
