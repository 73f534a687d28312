import { useTranslation } from 'react-i18next';

import type { ResultFilter } from '@/domain/result';
import { createResultCsvColumns } from '@/i18n/resultCsvColumns';

import { type Action, useAction } from './useAction';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';

/** Shares the stored results of a filter as CSV, in the user's language and units. */
export function useResultExport(): Action<ResultFilter> {
  const { resultService } = useServices();
  const { t } = useTranslation('results');
  const { torqueUnit } = useFormatters();
  return useAction((filter: ResultFilter) => {
    const columns = createResultCsvColumns(t, filter.toolSerial, torqueUnit);
    return resultService.exportResults(filter, t('fileTitle'), columns);
  });
}
