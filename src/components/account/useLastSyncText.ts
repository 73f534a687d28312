import { useTranslation } from 'react-i18next';

import { useCatalogueStatus } from '@/hooks/useCatalogues';
import { useFormatters } from '@/hooks/useFormatters';

/** "Last synced …" or "Not synced yet". Undefined until the date has been read. */
export function useLastSyncText(): string | undefined {
  const { t } = useTranslation('account');
  const { formatDateTime } = useFormatters();
  const { data: status } = useCatalogueStatus();
  if (!status) {
    return undefined;
  }
  return status.lastSyncAt === null
    ? t('sync.never')
    : t('sync.last', { date: formatDateTime(status.lastSyncAt) });
}
