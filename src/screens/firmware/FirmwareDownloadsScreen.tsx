import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { ListCardItem } from '@/components/common/ListCard';
import { QueryContent } from '@/components/common/QueryContent';
import { SectionHeader } from '@/components/common/SectionHeader';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenList } from '@/components/layout/ScreenList';
import { useFirmwareOptions } from '@/hooks/useFirmware';
import { GAP } from '@/theme/metrics';

import { ChooseFileButton } from './components/ChooseFileButton';
import { DownloadRow } from './components/DownloadRow';
import { ListingBanner } from './components/ListingBanner';

export function FirmwareDownloadsScreen(): ReactElement {
  const { t } = useTranslation('firmware');
  const optionsQuery = useFirmwareOptions();
  const options = optionsQuery.data ?? [];

  return (
    <Screen
      header={<ScreenHeader title={t('downloads.title')} />}
      footer={
        <ActionBar>
          <ChooseFileButton />
        </ActionBar>
      }
    >
      <ScreenList
        data={options}
        keyExtractor={option => option.sha256}
        header={
          optionsQuery.isSuccess && (
            <>
              <AppText color="secondaryText">{t('downloads.introduction')}</AppText>
              <ListingBanner options={options} />
            </>
          )
        }
        ListEmptyComponent={
          <QueryContent query={optionsQuery}>
            {() => (
              <EmptyState
                icon="chip"
                tone="warning"
                title={t('downloads.emptyTitle')}
                message={t('downloads.emptyMessage')}
              />
            )}
          </QueryContent>
        }
        renderItem={({ item: option, index }) => {
          const isFirst = options[index - 1]?.model !== option.model;
          const isLast = options[index + 1]?.model !== option.model;
          return (
            <View style={[styles.item, isLast && styles.lastItem]}>
              {isFirst && <SectionHeader title={option.model} />}
              <ListCardItem isFirst={isFirst} isLast={isLast}>
                <DownloadRow option={option} />
              </ListCardItem>
            </View>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: 8 },
  lastItem: { paddingBottom: GAP },
});
