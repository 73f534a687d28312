import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import type { LogKind, LogRetrieval } from '@/domain/toolLog';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { ToolNavigation } from '@/navigation/routes';
import type { Tone } from '@/theme/palettes';

import { RetrievalRow } from './RetrievalRow';

const LOG_ICONS: Record<LogKind, { icon: IconName; tone: Tone }> = {
  result: { icon: 'pulse', tone: 'ok' },
  event: { icon: 'history', tone: 'info' },
  error: { icon: 'alert-outline', tone: 'warning' },
};

export function LatestRetrieval({ retrieval }: { retrieval: LogRetrieval }): ReactElement {
  const { t } = useTranslation('logs');
  const { formatByteCount } = useFormatters();
  const isNarrowLayout = useIsNarrowLayout();
  const navigation = useNavigation<ToolNavigation>();
  return (
    <>
      <SectionHeader title={t('latest')} />
      <ListCard>
        <RetrievalRow retrieval={retrieval} />
        {retrieval.files.map(({ kind, bytes }) => (
          <ListRow
            key={kind}
            hasChevron={!isNarrowLayout}
            title={t(`kinds.${kind}.title`)}
            subtitle={t(`kinds.${kind}.description`)}
            leading={<IconTile {...LOG_ICONS[kind]} />}
            trailing={formatByteCount(bytes)}
            onPress={() => navigation.navigate('LogViewer', { retrieval, initialKind: kind })}
          />
        ))}
      </ListCard>
    </>
  );
}
