import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { IconTile } from '@/components/common/IconTile';
import { ListCardItem } from '@/components/common/ListCard';
import { QueryContent } from '@/components/common/QueryContent';
import { Tag } from '@/components/common/Tag';
import { ScreenList } from '@/components/layout/ScreenList';
import { VirtualPsetRow } from '@/components/library/VirtualPsetRow';
import { type ChangeGroup, ChangeGroups } from '@/components/tool/ChangeGroups';
import { matchDuplicates, type PsetImportItem } from '@/domain/library/psetImport';
import type { SharedPset } from '@/domain/library/sharedFile';
import { useDescribePsetChanges } from '@/hooks/useDescribePsetChanges';
import { useServices } from '@/hooks/useServices';
import { useVirtualPsets } from '@/hooks/useVirtualPsets';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { ImportLayout } from './ImportLayout';

interface PsetImportPreviewProps {
  fileName: string | null;
  psets: SharedPset[];
}

export function PsetImportPreview({ fileName, psets }: PsetImportPreviewProps): ReactElement {
  const { t } = useTranslation('library');
  const { sharedFileService } = useServices();
  const query = useVirtualPsets();
  const [expandedIndex, setExpandedIndex] = useState(psets.length === 1 ? 0 : null);
  const items = useMemo(
    () => query.data && matchDuplicates(psets, query.data),
    [psets, query.data],
  );
  const duplicateCount = items?.filter(item => item.duplicate).length ?? 0;
  const count = psets.length;

  return (
    <ImportLayout
      fileName={fileName}
      hasDuplicates={items && duplicateCount > 0}
      successMessage={t('import.psets.done', { count })}
      onImport={resolution => sharedFileService.importPsets(psets, resolution)}
    >
      <ScreenList
        data={items}
        header={
          <>
            <Banner
              tone="info"
              icon="file-check-outline"
              title={t('import.psets.summary', { count })}
              message={t('import.libraryOnly')}
            />
            {duplicateCount > 0 && (
              <Banner
                tone="warning"
                title={t('import.psets.duplicateTitle', { count: duplicateCount })}
                message={t('import.psets.duplicateMessage', { count: duplicateCount })}
              />
            )}
          </>
        }
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === count - 1}>
            <PreviewRow
              item={item}
              isExpanded={index === expandedIndex}
              onPress={() => setExpandedIndex(index === expandedIndex ? null : index)}
            />
          </ListCardItem>
        )}
        ListEmptyComponent={<QueryContent query={query}>{() => null}</QueryContent>}
      />
    </ImportLayout>
  );
}

interface PreviewRowProps {
  item: PsetImportItem;
  isExpanded: boolean;
  onPress(): void;
}

function PreviewRow({ item, isExpanded, onPress }: PreviewRowProps): ReactElement {
  const { t } = useTranslation('library');
  const describeChanges = useDescribePsetChanges();
  const { pset, duplicate } = item;
  const differences = duplicate ? describeChanges(duplicate.pset, pset) : [];
  const isDifferent = differences.length > 0;

  function describeValues(): ChangeGroup[] {
    const values = { title: t('import.psets.values'), changes: describeChanges(null, pset) };
    return isDifferent
      ? [{ title: t('import.psets.differences'), changes: differences }, values]
      : [values];
  }

  return (
    <>
      <VirtualPsetRow
        aria-expanded={isExpanded}
        virtualPset={item}
        leading={<IconTile icon={isExpanded ? 'chevron-up' : 'chevron-down'} tone="info" />}
        titleAccessory={
          duplicate && (
            <Tag
              tone={isDifferent ? 'warning' : 'neutral'}
              label={t(isDifferent ? 'import.psets.different' : 'import.psets.identical')}
            />
          )
        }
        onPress={onPress}
      />
      {isExpanded && (
        <View style={styles.values}>
          <ChangeGroups groups={describeValues()} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  values: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
