import type { AxiosAdapter } from 'axios';

import type { Unsubscribe } from './unsubscribe';

/** The route to the Snugpoint server. */
export interface Cloud {
  /** Absolute URL of the API, without a trailing slash. */
  baseUrl: string;
  httpAdapter: AxiosAdapter;
  /** Holds a socket open, and reports each published change, until unsubscribed. */
  onCatalogueChanged(accessToken: string, listener: () => void): Unsubscribe;
}
