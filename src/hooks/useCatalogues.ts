import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CatalogueStatus, ListedFirmware } from '@/domain/catalogue';
import type { ErrorCode } from '@/domain/errorCode';
import { createSearchIndex, type SearchableErrorCode } from '@/domain/errorCodeSearch';

import { useLanguage } from './useLanguage';
import { useServices } from './useServices';

/** Every code in the current language, prepared for `searchErrorCodes`. */
export function useErrorCodeIndex(): UseQueryResult<SearchableErrorCode[]> {
  const { catalogueService } = useServices();
  const language = useLanguage();
  return useQuery({
    queryKey: ['catalogues', 'errorCodeIndex', language],
    queryFn: async () => createSearchIndex(await catalogueService.listErrorCodes(language)),
  });
}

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
