import isEqual from 'fast-deep-equal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { HelpButton } from '@/components/common/HelpButton';
import { IconButton } from '@/components/common/IconButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { type AuditFilter, EMPTY_AUDIT_FILTER } from '@/domain/auditLog';
import { useAction } from '@/hooks/useAction';
import { useAuditLog } from '@/hooks/useAuditLog';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { ToolScreenProps } from '@/navigation/routes';

import { AuditEntryList } from './components/AuditEntryList';
import { AuditFilterChips } from './components/AuditFilterChips';
import { useAuditCsvFormat } from './useAuditCsvFormat';

export function AuditLogScreen({ route }: ToolScreenProps<'AuditLog'>): ReactElement {
  const { t } = useTranslation(['audit', 'common']);
  const { formatNumber } = useFormatters();
  const { auditLogService } = useServices();
  const [filter, setFilter] = useState<AuditFilter>({ ...EMPTY_AUDIT_FILTER, ...route.params });
  const { entriesQuery, entryCount } = useAuditLog(filter);
  const csvFormat = useAuditCsvFormat();
  const exportAction = useAction(() => auditLogService.shareCsv(filter, csvFormat));
  const hasEntries = entriesQuery.isSuccess && entriesQuery.data.length > 0;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={
            entryCount === undefined
              ? t('subtitle')
              : t('entryCount', { count: entryCount, number: formatNumber(entryCount) })
          }
          action={
            <>
              <HelpButton topic="audit" />
              <IconButton
                icon="tray-arrow-up"
                label={t('common:exportCsv')}
                isBusy={exportAction.isPending}
                isDisabled={!hasEntries}
                onPress={exportAction.run}
              />
            </>
          }
        />
      }
    >
      <AuditFilterChips filter={filter} onChange={setFilter} />
      {hasEntries ? (
        <AuditEntryList
          entries={entriesQuery.data}
          hasNextPage={entriesQuery.hasNextPage}
          onEndReached={() => entriesQuery.fetchNextPage({ cancelRefetch: false })}
        />
      ) : (
        <ScreenScrollView>
          <QueryContent query={entriesQuery}>
            {() => <NoEntries filter={filter} onClear={() => setFilter(EMPTY_AUDIT_FILTER)} />}
          </QueryContent>
        </ScreenScrollView>
      )}
    </Screen>
  );
}

function NoEntries({ filter, onClear }: { filter: AuditFilter; onClear(): void }): ReactElement {
  const { t } = useTranslation('audit');
  const state = filter.period === null && filter.action === null ? 'empty' : 'noMatches';
  return (
    <EmptyState
      icon={state === 'empty' ? 'shield-check-outline' : 'filter-outline'}
      tone="violet"
      title={t(`${state}.title`)}
      message={t(`${state}.message`)}
    >
      {!isEqual(filter, EMPTY_AUDIT_FILTER) && (
        <Button variant="secondary" label={t(`${state}.action`)} onPress={onClear} />
      )}
    </EmptyState>
  );
}
