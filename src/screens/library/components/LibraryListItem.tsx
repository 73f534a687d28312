import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupRow } from '@/components/backup/BackupRow';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { ListCardItem } from '@/components/common/ListCard';
import { SectionHeader } from '@/components/common/SectionHeader';
import { VirtualPsetRow } from '@/components/library/VirtualPsetRow';
import type { VirtualPset } from '@/domain/pset';
import type { LibraryNavigation } from '@/navigation/routes';
import type { LibraryItem } from '@/screens/library/useLibraryItems';
import type { PsetSelection } from '@/screens/library/usePsetSelection';
import type { VirtualPsetMenu } from '@/screens/library/useVirtualPsetMenu';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

interface PsetControls {
  selection: PsetSelection;
  menu: VirtualPsetMenu;
}

/** A section header or a row of the Library. */
export function LibraryListItem({
  item,
  selection,
  menu,
}: PsetControls & { item: LibraryItem }): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation<LibraryNavigation>();
  if (item.isHeader) {
    return (
      <View style={styles.header}>
        <SectionHeader
          title={t(`sections.${item.type}`)}
          trailing={
            item.type === 'virtualPsets' && (
              <SelectButton virtualPsets={item.values} selection={selection} />
            )
          }
        />
      </View>
    );
  }
  return (
    <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
      {item.type === 'virtualPsets' ? (
        <PsetRow virtualPset={item.value} selection={selection} menu={menu} />
      ) : (
        <BackupRow
          backup={item.value}
          onPress={() => navigation.navigate('BackupDetail', { backupId: item.value.id })}
        />
      )}
    </ListCardItem>
  );
}

interface SelectButtonProps {
  virtualPsets: VirtualPset[];
  selection: PsetSelection;
}

function SelectButton({ virtualPsets, selection }: SelectButtonProps): ReactElement {
  const { t } = useTranslation('library');
  const { isActive, selectedIds, selectIds, deselectIds } = selection;
  const ids = virtualPsets.map(({ id }) => id);
  if (!isActive) {
    return <Button variant="text" label={t('selection.start')} onPress={() => selectIds([])} />;
  }
  return ids.every(id => selectedIds.has(id)) ? (
    <Button variant="text" label={t('selection.none')} onPress={() => deselectIds(ids)} />
  ) : (
    <Button variant="text" label={t('selection.all')} onPress={() => selectIds(ids)} />
  );
}

function PsetRow({
  virtualPset,
  selection,
  menu,
}: PsetControls & { virtualPset: VirtualPset }): ReactElement {
  const { id } = virtualPset;
  if (!selection.isActive) {
    return (
      <VirtualPsetRow
        virtualPset={virtualPset}
        isBusy={id === menu.busyId}
        onPress={() => menu.openEditor(virtualPset)}
        onOpenMenu={() => menu.openMenu(virtualPset)}
      />
    );
  }
  const isSelected = selection.selectedIds.has(id);
  return (
    <VirtualPsetRow
      role="checkbox"
      aria-checked={isSelected}
      virtualPset={virtualPset}
      leading={
        <IconTile
          icon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone={isSelected ? 'info' : 'neutral'}
        />
      }
      onPress={() => (isSelected ? selection.deselectIds([id]) : selection.selectIds([id]))}
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
