import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/common/Tag';
import { type BackupContent, findBackupIncompatibility } from '@/domain/backup';
import { useConnectionStore } from '@/stores/useConnectionStore';

/** Renders only while a tool is connected that `backup` does not fit. Place it in a `ListRow`. */
export function IncompatibilityTag({ backup }: { backup: BackupContent }): ReactElement | null {
  const { t } = useTranslation('clone');
  const toolInfo = useConnectionStore(state => (state.phase === 'connected' ? state.info : null));
  const incompatibility = useMemo(
    () => toolInfo && findBackupIncompatibility(backup, toolInfo),
    [backup, toolInfo],
  );
  return (
    incompatibility && (
      <View style={styles.tag}>
        <Tag tone="warning" label={t(`incompatible.${incompatibility.reason}.tag`)} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  tag: { marginTop: 4 },
});
