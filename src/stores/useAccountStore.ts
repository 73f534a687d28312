import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { AccountState } from '@/services/cloud/AccountService';

export function useAccountStore<Selection>(
  selector: (state: AccountState) => Selection,
): Selection {
  return useStore(useServices().accountService.store, selector);
}

/** False also once the session has expired. */
export function useIsSignedIn(): boolean {
  return useAccountStore(state => state.accessToken !== null);
}
