import { useEffect, useState } from 'react';

import { useServices } from './useServices';

export function useIsOnline(): boolean {
  const { networkMonitor } = useServices().platform;
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    void networkMonitor.isConnected().then(setIsOnline);
    return networkMonitor.onConnectionChanged(setIsOnline);
  }, [networkMonitor]);
  return isOnline;
}
