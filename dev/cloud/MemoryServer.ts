import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { v4 as createUuid } from 'uuid';

import type { paths } from '@/api/openapi.generated';
import type { ApiSchemas } from '@/api/replySchemas';
import { SIGN_IN_CODE_LENGTH } from '@/domain/account';
import { LANGUAGES } from '@/domain/language';
import { compareVersions } from '@/domain/version';
import type { Unsubscribe } from '@/platform/unsubscribe';
import { getBundledErrorCodes } from '@/services/cloud/importBundledErrorCodes';
import seededChanges from '@dev/server/error_code_changes.json';

const CODE_LIFETIME_MS = 10 * 60 * 1000;
const TOKEN_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

export interface ServerRequest {
  path: keyof paths;
  query: { since?: number; lang?: string };
  body: Partial<ApiSchemas['CodeVerification']>;
  accessToken: string;
}

export interface ServerReply {
  status: number;
  body?: ApiSchemas['Session' | 'ErrorCodeList' | 'FirmwareList' | 'ErrorResponse'];
}

const UNAUTHORIZED: ServerReply = {
  status: 401,
  body: { code: 'unauthorized', message: 'The code or token is wrong or has expired.' },
};

/** The state and routes of the server. It starts with the same error codes as the dev seed. */
export class MemoryServer {
  /** Every sign-in mail, oldest first. */
  readonly mailbox: { to: string; code: string }[] = [];
  /** Clearing it revokes every session. */
  readonly accessTokens = new Set<string>();
  readonly socketListeners = new Set<() => void>();
  /** Package contents by the `url` in the listing. */
  readonly firmwareFiles = new Map<string, Uint8Array>();
  firmwareItems: ApiSchemas['FirmwareItem'][] = [];

  private readonly pendingCodes = new Map<string, { code: string; expiresAt: number }>();
  private version = getBundledErrorCodes('en').version;
  /** Every row ever published, in ascending order of `sourceVersion`. */
  private errorCodeRows: ApiSchemas['ErrorCode'][] = LANGUAGES.flatMap(
    language => getBundledErrorCodes(language).codes,
  );

  constructor() {
    this.publishErrorCodes(seededChanges.codes as ApiSchemas['ErrorCodeChange'][]);
  }

  /** Publishes `changes` as one new version. */
  publishErrorCodes(changes: ApiSchemas['ErrorCodeChange'][]): void {
    this.version += 1;
    this.errorCodeRows.push(...changes.map(change => ({ ...change, sourceVersion: this.version })));
    this.announceChange();
  }

  /** Discards every later version, as restoring a database backup does. */
  restoreVersion(version: number): void {
    this.version = version;
    this.errorCodeRows = this.errorCodeRows.filter(row => row.sourceVersion <= version);
  }

  /** Lists `content`. `fields` may override the listing's `sha256` and `url`. */
  publishFirmware(
    fields: Pick<ApiSchemas['FirmwareItem'], 'model' | 'version'> &
      Partial<ApiSchemas['FirmwareItem']>,
    content: Uint8Array,
  ): void {
    const url = `firmware/${createUuid()}.zip`;
    const item = { url, sha256: bytesToHex(sha256(content)), ...fields };
    this.firmwareFiles.set(item.url, content);
    this.firmwareItems = [...this.firmwareItems, item].sort(
      (left, right) =>
        left.model.localeCompare(right.model) || compareVersions(right.version, left.version),
    );
    this.announceChange();
  }

  openSocket(accessToken: string, listener: () => void): Unsubscribe {
    if (this.accessTokens.has(accessToken)) {
      this.socketListeners.add(listener);
    }
    return () => this.socketListeners.delete(listener);
  }

  handleRequest({ path, query, body, accessToken }: ServerRequest): ServerReply {
    const email = body.email?.trim().toLowerCase() ?? '';
    if (path === '/auth/request') {
      return this.sendCode(email);
    }
    if (path === '/auth/verify') {
      return this.verifyCode(email, body.code);
    }
    if (!this.accessTokens.has(accessToken)) {
      return UNAUTHORIZED;
    }
    switch (path) {
      case '/auth/signout':
        this.accessTokens.delete(accessToken);
        return { status: 204 };
      case '/errorcodes':
        return { status: 200, body: this.listChanges(query) };
      case '/firmware':
        return { status: 200, body: { items: this.firmwareItems } };
      default:
        return { status: 404, body: { code: 'not_found', message: `No route for ${path}.` } };
    }
  }

  private sendCode(email: string): ServerReply {
    const codeNumber = Math.floor(Math.random() * 10 ** SIGN_IN_CODE_LENGTH);
    const code = String(codeNumber).padStart(SIGN_IN_CODE_LENGTH, '0');
    this.pendingCodes.set(email, { code, expiresAt: Date.now() + CODE_LIFETIME_MS });
    this.mailbox.push({ to: email, code });
    return { status: 204 };
  }

  private verifyCode(email: string, code?: string): ServerReply {
    const pendingCode = this.pendingCodes.get(email);
    if (!pendingCode || pendingCode.code !== code || pendingCode.expiresAt <= Date.now()) {
      return UNAUTHORIZED;
    }
    this.pendingCodes.delete(email);
    const accessToken = createUuid();
    this.accessTokens.add(accessToken);
    const expiresAt = new Date(Date.now() + TOKEN_LIFETIME_MS).toISOString();
    return { status: 200, body: { userId: createUuid(), accessToken, expiresAt } };
  }

  private listChanges({
    since = 0,
    lang = 'en',
  }: ServerRequest['query']): ApiSchemas['ErrorCodeList'] {
    const rowsByCode = new Map<string, ApiSchemas['ErrorCode']>();
    for (const row of this.errorCodeRows.filter(({ sourceVersion }) => sourceVersion > since)) {
      // The newest row wins; within one version, the translation wins over English.
      const isNewer = row.sourceVersion > (rowsByCode.get(row.code)?.sourceVersion ?? 0);
      if (row.lang === lang || (row.lang === 'en' && isNewer)) {
        rowsByCode.set(row.code, row);
      }
    }
    return { version: this.version, codes: [...rowsByCode.values()] };
  }

  private announceChange(): void {
    this.socketListeners.forEach(listener => listener());
  }
}
