import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

/** The virtual Psets chosen for one shared file. A search does not change it. */
export interface PsetSelection {
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  /** Activates the selection, even if `ids` is empty. */
  selectIds(ids: string[]): void;
  deselectIds(ids: string[]): void;
  endSelection(): void;
}

export function usePsetSelection(): PsetSelection {
  const navigation = useNavigation();
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
  const isActive = selection !== null;
  const selectedIds = selection ?? new Set<string>();

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const isHandled = navigation.isFocused();
      if (isHandled) {
        setSelection(null);
      }
      return isHandled;
    });
    return () => subscription.remove();
  }, [isActive, navigation]);

  return {
    isActive,
    selectedIds,
    selectIds: ids => setSelection(new Set([...selectedIds, ...ids])),
    deselectIds: ids => setSelection(new Set([...selectedIds].filter(id => !ids.includes(id)))),
    endSelection: () => setSelection(null),
  };
}
