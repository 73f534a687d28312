import type { ComponentProps, ReactElement } from 'react';

import { Wordmark } from '@/components/brand/Wordmark';
import { ErrorState } from '@/components/common/ErrorState';

import { HeaderBar } from './HeaderBar';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

/** Replaces the whole app when it cannot start or render. */
export function FailureScreen(errorProps: ComponentProps<typeof ErrorState>): ReactElement {
  return (
    <Screen
      header={
        <HeaderBar>
          <Wordmark />
        </HeaderBar>
      }
    >
      <ScreenScrollView>
        <ErrorState {...errorProps} />
      </ScreenScrollView>
    </Screen>
  );
}
