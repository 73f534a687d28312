import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiClient } from '@/api/ApiClient';
import { type Account, accountSchema, type CodeRequest } from '@/domain/account';
import type { ServiceContext } from '@/services/ServiceContext';
import { runInBackground } from '@/services/serviceEvents';

const ACCOUNT_KEY = 'account';
const ACCESS_TOKEN_KEY = 'accessToken';

export interface AccountState {
  /** Null when signed out. */
  account: Account | null;
  /** Null when signed out, and when the session of `account` has expired. */
  accessToken: string | null;
  /** The sign-in form's address. It is kept here, so that leaving the form loses nothing. */
  emailText: string;
  codeRequest: CodeRequest | null;
}

/** Signs in and out, and holds the access token. */
export class AccountService {
  readonly store: StoreApi<AccountState>;
  readonly apiClient: ApiClient;

  private constructor(
    private readonly context: ServiceContext,
    state: AccountState,
  ) {
    this.store = createStore(() => state);
    this.apiClient = new ApiClient(context.platform, {
      getAccessToken: () => this.store.getState().accessToken,
      onTokenRejected: () => this.expireSession(),
    });
  }

  static async load(context: ServiceContext): Promise<AccountService> {
    const { keyValueStore, secureStore } = context.platform;
    const accountJson = await keyValueStore.getItem(ACCOUNT_KEY);
    const account = accountSchema.safeParse(JSON.parse(accountJson ?? 'null')).data ?? null;
    // The iOS keychain survives an uninstall, so a token without an account is ignored.
    const hasSession = account !== null && account.expiresAt > Date.now();
    const accessToken = hasSession ? await secureStore.getSecret(ACCESS_TOKEN_KEY) : null;
    const emailText = account?.email ?? '';
    return new AccountService(context, { account, accessToken, emailText, codeRequest: null });
  }

  setEmailText(emailText: string): void {
    this.store.setState({ emailText });
  }

  async requestCode(email: string): Promise<void> {
    await this.apiClient.requestCode({ email }, this.context.settingsService.getLocale().language);
    this.store.setState({ codeRequest: { email, sentAt: Date.now() } });
  }

  cancelCodeRequest(): void {
    this.store.setState({ codeRequest: null });
  }

  async signIn(email: string, code: string): Promise<void> {
    const { keyValueStore, secureStore } = this.context.platform;
    const { userId, accessToken, expiresAt } = await this.apiClient.verifyCode({ email, code });
    const account = { userId, email, expiresAt: Date.parse(expiresAt) };
    await secureStore.setSecret(ACCESS_TOKEN_KEY, accessToken);
    await keyValueStore.setItem(ACCOUNT_KEY, JSON.stringify(account));
    this.store.setState({ account, accessToken, emailText: email, codeRequest: null });
  }

  async signOut(): Promise<void> {
    const { keyValueStore, secureStore } = this.context.platform;
    const { accessToken } = this.store.getState();
    await secureStore.deleteSecret(ACCESS_TOKEN_KEY);
    await keyValueStore.removeItem(ACCOUNT_KEY);
    this.store.setState({ account: null, accessToken: null, emailText: '' });
    if (accessToken) {
      // Sign-out must work offline. A token that cannot be revoked has lost its only copy.
      this.apiClient.revokeToken(accessToken).catch(() => undefined);
    }
  }

  /** The access token's header for a `url` on the API's origin, and no header for any other. */
  getAuthorizationHeaders(url: string): Record<string, string> {
    return this.apiClient.getAuthorizationHeaders(url);
  }

  /** Keeps the account, so that the user is asked to sign in again with the same address. */
  expireSession(): void {
    const { events, platform } = this.context;
    this.store.setState({ accessToken: null });
    runInBackground(events, platform.secureStore.deleteSecret(ACCESS_TOKEN_KEY));
  }
}
