import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { Tag } from '@/components/common/Tag';
import { PsetRow, type PsetRowProps } from '@/components/pset/PsetRow';
import { findPsetIncompatibility } from '@/domain/library/psetCompatibility';
import type { SharedPset } from '@/domain/library/sharedFile';
import { useConnectionStore } from '@/stores/useConnectionStore';

interface VirtualPsetRowProps extends Omit<PsetRowProps, 'pset' | 'children'> {
  virtualPset: SharedPset;
}

/** A virtual Pset, tagged with the reason if it does not fit the connected tool. */
export function VirtualPsetRow({ virtualPset, ...rowProps }: VirtualPsetRowProps): ReactElement {
  const { t } = useTranslation(['library', 'psets']);
  const toolInfo = useConnectionStore(state => (state.phase === 'connected' ? state.info : null));
  const incompatibility = useMemo(
    () => toolInfo && findPsetIncompatibility(virtualPset, toolInfo),
    [virtualPset, toolInfo],
  );
  const { targetModel, pset } = virtualPset;

  return (
    <PsetRow
      pset={pset}
      subtitle={`${targetModel} · ${t(`psets:strategies.${pset.strategy}`)}`}
      leading={<IconTile icon="tune-variant" tone="info" />}
      {...rowProps}
    >
      {incompatibility && (
        <View style={styles.tag}>
          <Tag tone="warning" label={t(`incompatible.${incompatibility.reason}.tag`)} />
        </View>
      )}
    </PsetRow>
  );
}

const styles = StyleSheet.create({
  tag: { marginTop: 4 },
});
