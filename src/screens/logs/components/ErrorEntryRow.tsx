import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import type { ErrorLogEntry } from '@/domain/logs/logEntry';
import { useErrorCode } from '@/hooks/useCatalogues';
import { useFormatters } from '@/hooks/useFormatters';
import type { RootNavigation } from '@/navigation/routes';

export function ErrorEntryRow({ entry }: { entry: ErrorLogEntry }): ReactElement {
  const { at, errorCode: code, cycleNumber } = entry;
  const { t } = useTranslation('results');
  const navigation = useNavigation<RootNavigation>();
  const time = useFormatters().formatTimeWithSeconds(at);
  const catalogueEntry = useErrorCode(code).data;
  return (
    <ListRow
      hasChevron
      title={catalogueEntry?.title ?? t('detail.errorCode', { code })}
      subtitle={cycleNumber === null ? time : `${time} · ${t('detail.title', { cycleNumber })}`}
      leading={<AppText variant="badge">{code}</AppText>}
      onPress={() => navigation.navigate('ErrorCodeDetail', { code })}
    />
  );
}
