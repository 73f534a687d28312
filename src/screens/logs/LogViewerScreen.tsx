import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { SCREEN_CONTENT_STYLE } from '@/components/layout/screenContentStyle';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { LOG_KINDS } from '@/domain/toolLog';
import { useFormatters } from '@/hooks/useFormatters';
import type { ToolScreenProps } from '@/navigation/routes';

import { LogEntryList } from './components/LogEntryList';
import { useShareRetrieval } from './useRetrievalActions';

export function LogViewerScreen({ route }: ToolScreenProps<'LogViewer'>): ReactElement {
  const { retrieval, initialKind } = route.params;
  const { t } = useTranslation(['logs', 'common']);
  const { formatDateTime } = useFormatters();
  const shareRetrieval = useShareRetrieval();
  const [kind, setKind] = useState(initialKind);
  const selectedFile = retrieval.files.find(file => file.kind === kind);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`kinds.${kind}.title`)}
          subtitle={t('viewer.subtitle', { date: formatDateTime(retrieval.retrievedAt) })}
          action={
            <IconButton
              icon="share-variant-outline"
              label={t('common:share')}
              isBusy={shareRetrieval.isPending}
              onPress={() => shareRetrieval.run(retrieval)}
            />
          }
        />
      }
    >
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('viewer.selectLog')}
          options={LOG_KINDS.map(value => ({ value, label: t(`kinds.${value}.tab`) }))}
          value={kind}
          onChange={value => setKind(value)}
        />
      </View>
      {selectedFile && <LogEntryList key={kind} file={selectedFile} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { ...SCREEN_CONTENT_STYLE, flexGrow: 0, paddingBottom: 8 },
});
