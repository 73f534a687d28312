import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { getTotalByteCount, type LogRetrieval } from '@/domain/toolLog';
import { useFormatters } from '@/hooks/useFormatters';
import type { ToolNavigation } from '@/navigation/routes';
import { useRetrievalMenu } from '@/screens/logs/useRetrievalActions';

export function RetrievalRow({ retrieval }: { retrieval: LogRetrieval }): ReactElement {
  const { t } = useTranslation('logs');
  const { formatByteCount, formatDateTime } = useFormatters();
  const navigation = useNavigation<ToolNavigation>();
  const openMenu = useRetrievalMenu(retrieval);
  return (
    <ListRow
      title={formatDateTime(retrieval.retrievedAt)}
      subtitle={t('totalSize', { size: formatByteCount(getTotalByteCount(retrieval)) })}
      leading={<IconTile icon="folder-zip-outline" />}
      onPress={() => navigation.navigate('LogViewer', { retrieval, initialKind: 'result' })}
      onOpenMenu={openMenu}
    />
  );
}
