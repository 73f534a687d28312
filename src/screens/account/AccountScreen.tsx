import type { ReactElement } from 'react';

import { useAccountStore } from '@/stores/useAccountStore';

import { AccountOverview } from './components/AccountOverview';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';

export function AccountScreen(): ReactElement {
  const { account, accessToken, codeRequest } = useAccountStore(state => state);
  if (account && accessToken) {
    return <AccountOverview account={account} />;
  }
  return codeRequest ? <CodeStep codeRequest={codeRequest} /> : <EmailStep />;
}
