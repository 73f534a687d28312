import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { EmptyState } from '@/components/common/EmptyState';
import { HelpButton } from '@/components/common/HelpButton';
import { ListCardItem } from '@/components/common/ListCard';
import { QueryContent } from '@/components/common/QueryContent';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenList } from '@/components/layout/ScreenList';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useLogRetrievals } from '@/hooks/useLogs';
import { useToolRecord } from '@/hooks/useTools';
import type { ToolScreenProps } from '@/navigation/routes';
import { useToolIfConnected } from '@/stores/useConnectionStore';
import { useIsRetrievingLogs } from '@/stores/useLogRetrievalStore';

import { LatestRetrieval } from './components/LatestRetrieval';
import { LogActionBar } from './components/LogActionBar';
import { RetrievalProgressCard } from './components/RetrievalProgressCard';
import { RetrievalRow } from './components/RetrievalRow';

export function LogsScreen({ route }: ToolScreenProps<'Logs'>): ReactElement {
  const { toolSerial } = route.params;
  const { t } = useTranslation('logs');
  const toolRecord = useToolRecord(toolSerial);
  const isConnected = useToolIfConnected()?.info.serial === toolSerial;
  const isRetrieving = useIsRetrievingLogs(toolSerial);
  const query = useLogRetrievals(toolSerial);
  const [latestRetrieval, ...earlierRetrievals] = query.isSuccess ? query.data : [];

  const emptyState = (
    <EmptyState
      icon="file-document-outline"
      tone="ok"
      title={t('empty.title')}
      message={t(isConnected ? 'empty.message' : 'needsTool')}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={toolRecord?.name ?? toolSerial}
          action={<HelpButton topic="logs" />}
        />
      }
      footer={
        (isConnected || latestRetrieval) && (
          <LogActionBar
            toolSerial={toolSerial}
            isConnected={isConnected}
            latestRetrieval={latestRetrieval}
          />
        )
      }
    >
      {latestRetrieval ? (
        <ScreenList
          data={earlierRetrievals}
          header={
            <>
              {!isConnected && <Banner tone="info" icon="usb" message={t('needsTool')} />}
              {isRetrieving && <RetrievalProgressCard />}
              <LatestRetrieval retrieval={latestRetrieval} />
              {earlierRetrievals.length > 0 && <SectionHeader title={t('earlier')} />}
            </>
          }
          renderItem={({ item, index }) => (
            <ListCardItem isFirst={index === 0} isLast={index === earlierRetrievals.length - 1}>
              <RetrievalRow retrieval={item} />
            </ListCardItem>
          )}
        />
      ) : (
        <ScreenScrollView>
          <QueryContent query={query}>
            {() => (isRetrieving ? <RetrievalProgressCard /> : emptyState)}
          </QueryContent>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
