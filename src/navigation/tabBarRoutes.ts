import type {
  ErrorsStackParamList,
  LibraryStackParamList,
  SettingsStackParamList,
  ToolStackParamList,
} from './routes';

type StackRouteName = keyof (ToolStackParamList &
  LibraryStackParamList &
  ErrorsStackParamList &
  SettingsStackParamList);

const ROUTES_WITH_BOTTOM_TABS: StackRouteName[] = [
  'ToolStart',
  'PsetList',
  'AuditLog',
  'RecentTool',
  'Library',
  'Errors',
  'Settings',
];

/** On a phone, the other screens give the bottom edge to their action bar or content. */
export function hasBottomTabs(routeName: string): boolean {
  return ROUTES_WITH_BOTTOM_TABS.some(name => name === routeName);
}
