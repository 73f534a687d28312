import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { HeaderBar } from '@/components/layout/HeaderBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';

import { ErrorCodeCard } from './components/ErrorCodeCard';
import { useErrorSearch } from './ErrorSearchProvider';

/** The second pane of a wide window, which shows the match that was opened last. */
export function ErrorCodePane(): ReactElement {
  const { t } = useTranslation();
  const { matches, openCodes } = useErrorSearch();
  const errorCode = matches.find(match => match.code === openCodes.at(-1));
  return (
    <Screen header={<HeaderBar>{null}</HeaderBar>}>
      <ScreenScrollView>
        {errorCode ? (
          <ErrorCodeCard errorCode={errorCode} />
        ) : (
          <EmptyState
            icon="alert-circle-outline"
            title={t('emptyPane.title')}
            message={t('emptyPane.message')}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
