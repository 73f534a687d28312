import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '@/components/overlay/useOverlay';
import { createReadingRow, MAX_READING_COUNT, type ReadingRow } from '@/domain/calibrationDraft';
import { useServices } from '@/hooks/useServices';
import { useConnectedTool } from '@/stores/useConnectionStore';

/** Appends each rundown to `rows`, but only while the user is looking at them. */
export function useRundownCapture(
  rows: ReadingRow[],
  onChange: (rows: ReadingRow[]) => void,
): void {
  const { t } = useTranslation('calibration');
  const { resultService } = useServices();
  const { showToast } = useOverlay();
  const tool = useConnectedTool();
  const isCapturing = useIsFocused() && rows.length < MAX_READING_COUNT;

  useEffect(() => {
    if (!isCapturing) {
      return undefined;
    }
    return resultService.events.on('rundownFinished', result => {
      const row = createReadingRow(result, tool, Date.now());
      if (row) {
        onChange([...rows, row]);
      } else {
        showToast(t('measure.unusableRundown'), 'warning');
      }
    });
  }, [isCapturing, resultService, tool, rows, onChange, showToast, t]);
}
