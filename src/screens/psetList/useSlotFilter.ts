import { useNavigation, useNavigationState } from '@react-navigation/native';

import type { ToolScreenProps, ToolStackParamList } from '@/navigation/routes';

type PsetListParams = ToolStackParamList['PsetList'];
type SlotFilter = NonNullable<PsetListParams>['filter'];

/** Stores the filter in the route's params, because a rotation remounts the list in another pane. */
export function useSlotFilter(): [filter: SlotFilter, setFilter: (filter: SlotFilter) => void] {
  const navigation = useNavigation<ToolScreenProps<'PsetList'>['navigation']>();
  // In the left pane, `useRoute` would return the tab's route.
  const params = useNavigationState(
    state => state.routes.findLast(route => route.name === 'PsetList')?.params as PsetListParams,
  );
  return [params?.filter ?? 'all', filter => navigation.setParams({ filter })];
}
