import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { DeviceInfo } from '@/platform/device';

/** Read again on each return to the app, since the user may have changed the device's language. */
export function useDeviceLanguageTags(deviceInfo: DeviceInfo): string[] {
  const [languageTags, setLanguageTags] = useState(() => deviceInfo.getLanguageTags());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setLanguageTags(deviceInfo.getLanguageTags()),
    );
    return () => subscription.remove();
  }, [deviceInfo]);
  return languageTags;
}
