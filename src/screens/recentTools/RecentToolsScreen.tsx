import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RecentToolRow } from '@/components/tool/RecentToolRow';
import { ToolSearchList } from '@/components/tool/ToolSearchList';
import type { ToolRecord } from '@/domain/tool';
import { useToolRecords } from '@/hooks/useTools';

export function RecentToolsScreen(): ReactElement {
  const { t } = useTranslation('clone');
  const query = useToolRecords();
  return (
    <Screen header={<ScreenHeader title={t('recent.title')} />}>
      <ToolSearchList
        query={query}
        getSearchText={getSearchText}
        renderRow={toolRecord => <RecentToolRow toolRecord={toolRecord} />}
      />
    </Screen>
  );
}

function getSearchText({ name, model, serial }: ToolRecord): string {
  return `${name} ${model} ${serial}`;
}
