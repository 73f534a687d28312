import type { ComponentProps, ReactElement } from 'react';

import { ScreenInsets } from './ScreenInsets';
import { SplitLayout } from './SplitLayout';

type SplitLayoutProps = ComponentProps<typeof SplitLayout>;

interface StackProps {
  screenOptions: { headerShown: false };
  layout(layoutProps: Omit<SplitLayoutProps, 'listPanes'>): ReactElement;
  screenLayout(screenProps: ComponentProps<typeof ScreenInsets>): ReactElement;
}

/** The navigator props that every tab's stack shares. Screens draw their own headers. */
export function createStackProps(listPanes: SplitLayoutProps['listPanes']): StackProps {
  return {
    screenOptions: { headerShown: false },
    layout: layoutProps => <SplitLayout {...layoutProps} listPanes={listPanes} />,
    screenLayout: ({ route, children }) => <ScreenInsets route={route}>{children}</ScreenInsets>,
  };
}
