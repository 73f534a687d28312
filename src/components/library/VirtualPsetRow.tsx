import { type ComponentProps, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Spinner } from '@/components/common/Spinner';
import { Tag } from '@/components/common/Tag';
import { PsetTarget } from '@/components/pset/PsetTarget';
import { findPsetIncompatibility } from '@/domain/library/psetCompatibility';
import type { SharedPset } from '@/domain/library/sharedFile';
import { useConnectionStore } from '@/stores/useConnectionStore';

interface VirtualPsetRowProps extends Omit<ComponentProps<typeof ListRow>, 'title' | 'children'> {
  virtualPset: SharedPset;
  isBusy?: boolean;
}

/** A virtual Pset, tagged with the reason if it does not fit the connected tool. */
export function VirtualPsetRow({
  virtualPset,
  isBusy = false,
  ...rowProps
}: VirtualPsetRowProps): ReactElement {
  const { t } = useTranslation(['library', 'psets']);
  const toolInfo = useConnectionStore(state => (state.phase === 'connected' ? state.info : null));
  const incompatibility = useMemo(
    () => toolInfo && findPsetIncompatibility(virtualPset, toolInfo),
    [virtualPset, toolInfo],
  );
  const { targetModel, pset } = virtualPset;

  return (
    <ListRow
      title={pset.name}
      subtitle={`${targetModel} · ${t(`psets:strategies.${pset.strategy}`)}`}
      leading={<IconTile icon="tune-variant" tone="info" />}
      trailing={isBusy ? <Spinner /> : <PsetTarget pset={pset} />}
      aria-busy={isBusy}
      {...rowProps}
    >
      {incompatibility && (
        <View style={styles.tag}>
          <Tag tone="warning" label={t(`incompatible.${incompatibility.reason}.tag`)} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tag: { marginTop: 4 },
});
