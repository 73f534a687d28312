import { useEffect } from 'react';

import { useOverlay } from '@/components/overlay/useOverlay';
import { getErrorCode, isLinkError } from '@/domain/appError';

import { useFailureText } from './useFailureText';
import { useServices } from './useServices';

/** Shows background failures, and closes a sheet whose tool has been disconnected. */
export function useServiceNotices(): void {
  const { events, connectionService } = useServices();
  const { showToast, closeSheet } = useOverlay();
  const getFailureText = useFailureText();

  useEffect(
    () =>
      events.on('backgroundError', error => {
        // Connect already explains a lost link.
        if (!isLinkError(error)) {
          showToast(getFailureText(getErrorCode(error)).title, 'nok');
        }
      }),
    [events, showToast, getFailureText],
  );

  useEffect(
    () => connectionService.events.on('sessionEnded', closeSheet),
    [connectionService, closeSheet],
  );
}
