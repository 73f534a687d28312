import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { useLibraryView } from './LibraryViewProvider';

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
  const [{ selection }, updateView] = useLibraryView();
  const isActive = selection !== null;
  const selectedIds = selection ?? new Set<string>();

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const isHandled = navigation.isFocused();
      if (isHandled) {
        updateView({ selection: null });
      }
      return isHandled;
    });
    return () => subscription.remove();
  }, [isActive, navigation, updateView]);

  return {
    isActive,
    selectedIds,
    selectIds: ids => updateView({ selection: new Set([...selectedIds, ...ids]) }),
    deselectIds: ids =>
      updateView({ selection: new Set([...selectedIds].filter(id => !ids.includes(id))) }),
    endSelection: () => updateView({ selection: null }),
  };
}
