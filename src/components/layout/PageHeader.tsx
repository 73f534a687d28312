import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';

import { HeaderBar } from './HeaderBar';

interface PageHeaderProps {
  title: string;
  action?: ReactNode;
}

/** The large title of a tab's first screen. */
export function PageHeader({ title, action }: PageHeaderProps): ReactElement {
  return (
    <HeaderBar trailing={action}>
      <AppText role="heading" variant="pageTitle" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
    </HeaderBar>
  );
}
