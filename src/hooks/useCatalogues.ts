import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CatalogueStatus, ListedFirmware } from '@/domain/catalogue';
import type { ErrorCode } from '@/domain/errorCode';

import { useLanguage } from './useLanguage';
import { useServices } from './useServices';

/** The entry for `code` in the current language. The data is null for an unknown code. */
export function useErrorCode(code: string): UseQueryResult<ErrorCode | null> {
  const { catalogueService } = useServices();
  const language = useLanguage();
  return useQuery({
    queryKey: ['catalogues', 'errorCode', language, code],
    queryFn: () => catalogueService.findErrorCode(language, code),
  });
}

/** The server's firmware listing as of the last sync. */
export function useFirmwareListing(): UseQueryResult<ListedFirmware[]> {
  const { catalogueService } = useServices();
  return useQuery({
    queryKey: ['catalogues', 'firmwareListing'],
    queryFn: () => catalogueService.getFirmwareListing(),
  });
}

export function useCatalogueStatus(): UseQueryResult<CatalogueStatus> {
  const { catalogueService } = useServices();
  return useQuery({
    queryKey: ['catalogues', 'status'],
    queryFn: () => catalogueService.getStatus(),
  });
}
