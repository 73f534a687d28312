import { useCallback, useEffect, useState } from 'react';

import type { Platform } from '@/platform/platform';
import { createServices, type Services } from '@/services/createServices';

type Startup =
  | { phase: 'starting' }
  | { phase: 'ready'; services: Services }
  | { phase: 'failed'; error: unknown; retryStartup(): void };

/**
 * Android mounts the root component again when it recreates the activity, as after a change of
 * font size. The services outlive that, and with them the connection and any running transfer.
 */
const servicesByPlatform = new WeakMap<Platform, Promise<Services>>();

export function useStartup(platform: Platform): Startup {
  const [startup, setStartup] = useState<Startup>({ phase: 'starting' });

  const startServices = useCallback(async () => {
    const pendingServices = servicesByPlatform.get(platform) ?? createServices(platform);
    servicesByPlatform.set(platform, pendingServices);
    try {
      setStartup({ phase: 'ready', services: await pendingServices });
    } catch (error) {
      servicesByPlatform.delete(platform);
      setStartup({ phase: 'failed', error, retryStartup: startServices });
    }
  }, [platform]);

  useEffect(() => {
    void startServices();
  }, [startServices]);

  return startup;
}
