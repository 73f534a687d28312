import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { HelpButton } from '@/components/common/HelpButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useErrorCode } from '@/hooks/useCatalogues';
import type { RootScreenProps } from '@/navigation/routes';

import { CatalogueFooter } from './components/CatalogueFooter';
import { ErrorCodeCard } from './components/ErrorCodeCard';

export function ErrorCodeDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ErrorCodeDetail'>): ReactElement {
  const { code } = route.params;
  const { t } = useTranslation('errorCodes');
  const errorCodeQuery = useErrorCode(code);

  return (
    <Screen
      header={<ScreenHeader title={t('detailTitle')} action={<HelpButton topic="errorCodes" />} />}
    >
      <ScreenScrollView>
        <QueryContent query={errorCodeQuery}>
          {errorCode =>
            errorCode ? (
              <ErrorCodeCard errorCode={errorCode} />
            ) : (
              <>
                <EmptyState
                  icon="cloud-search-outline"
                  tone="warning"
                  title={t('unknown.title', { code })}
                  message={t('unknown.message')}
                >
                  <Button
                    icon="sync"
                    label={t('unknown.openAccount')}
                    onPress={() => navigation.navigate('Account')}
                  />
                </EmptyState>
                <CatalogueFooter />
              </>
            )
          }
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}
