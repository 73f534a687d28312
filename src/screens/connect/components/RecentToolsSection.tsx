import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/ListCard';
import { SectionHeader } from '@/components/common/SectionHeader';
import { RecentToolRow } from '@/components/tool/RecentToolRow';
import { useToolRecords } from '@/hooks/useTools';
import type { ToolNavigation } from '@/navigation/routes';

const MAX_ROW_COUNT = 3;

export function RecentToolsSection(): ReactElement | null {
  const { t } = useTranslation(['clone', 'common']);
  const navigation = useNavigation<ToolNavigation>();
  const { data: toolRecords = [], isError, refetch } = useToolRecords();

  if (isError) {
    const retryAction = { label: t('common:retry'), onPress: () => void refetch() };
    return <Banner tone="nok" title={t('recent.unavailable')} action={retryAction} />;
  }
  if (toolRecords.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('recent.title')} />
      <ListCard>
        {toolRecords.slice(0, MAX_ROW_COUNT).map(toolRecord => (
          <RecentToolRow key={toolRecord.serial} toolRecord={toolRecord} />
        ))}
        {toolRecords.length > MAX_ROW_COUNT && (
          <Button
            variant="text"
            label={t('recent.showAll', { total: toolRecords.length })}
            onPress={() => navigation.navigate('RecentTools')}
          />
        )}
      </ListCard>
    </>
  );
}
