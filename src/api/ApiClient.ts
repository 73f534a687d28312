import axios, {
  type AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { z } from 'zod';

import { AppError } from '@/domain/appError';
import type { ListedFirmware } from '@/domain/catalogue';
import type { ErrorCodeList } from '@/domain/errorCode';
import type { Language } from '@/domain/language';
import type { Platform } from '@/platform/platform';

import { convertHttpError } from './apiErrors';
import type { operations } from './openapi.generated';
import {
  type ApiSchemas,
  emptyReplySchema,
  errorCodeListSchema,
  firmwareListSchema,
  sessionSchema,
} from './replySchemas';

export const REQUEST_TIMEOUT_MS = 10_000;

interface TokenSource {
  getAccessToken(): string | null;
  /** The server answered 401 to the current access token. */
  onTokenRejected(): void;
}

/** The server's HTTP API. Every reply is validated, and every failure is an `AppError`. */
export class ApiClient {
  private readonly http: AxiosInstance;

  constructor(
    private readonly platform: Pick<Platform, 'cloud' | 'networkMonitor'>,
    private readonly tokenSource: TokenSource,
  ) {
    const { baseUrl, httpAdapter } = platform.cloud;
    this.http = axios.create({
      baseURL: baseUrl,
      adapter: httpAdapter,
      timeout: REQUEST_TIMEOUT_MS,
    });
    this.http.interceptors.request.use(config => this.prepareRequest(config));
    this.http.interceptors.response.use(undefined, (error: unknown) => {
      throw axios.isAxiosError(error) ? this.handleHttpError(error) : error;
    });
  }

  /** The access token's header for a `url` on the API's origin, and no header for any other. */
  getAuthorizationHeaders(url: string): Record<string, string> {
    const accessToken = this.tokenSource.getAccessToken();
    const isApiOrigin = url.startsWith(`${new URL(this.platform.cloud.baseUrl).origin}/`);
    return accessToken && isApiOrigin ? createBearerHeaders(accessToken) : {};
  }

  /** `language` selects the language of the mail. */
  async requestCode(body: ApiSchemas['CodeRequest'], language: Language): Promise<void> {
    const headers = { 'Accept-Language': language };
    parseReply(emptyReplySchema, await this.http.post('/auth/request', body, { headers }));
  }

  async verifyCode(body: ApiSchemas['CodeVerification']): Promise<ApiSchemas['Session']> {
    return parseReply(sessionSchema, await this.http.post('/auth/verify', body));
  }

  async revokeToken(accessToken: string): Promise<void> {
    await this.http.post('/auth/signout', {}, { headers: createBearerHeaders(accessToken) });
  }

  async listErrorCodes(language: Language, sinceVersion: number): Promise<ErrorCodeList> {
    const params: operations['listErrorCodes']['parameters']['query'] = {
      since: sinceVersion,
      lang: language,
    };
    return parseReply(errorCodeListSchema, await this.http.get('/errorcodes', { params }));
  }

  async listFirmware(): Promise<ListedFirmware[]> {
    const { items } = parseReply(firmwareListSchema, await this.http.get('/firmware'));
    // React Native's URL class rejects a valid base such as https://plant2/.
    return items.map(item => ({ ...item, url: this.http.getUri({ url: item.url }) }));
  }

  private async prepareRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<InternalAxiosRequestConfig> {
    if (!(await this.platform.networkMonitor.isConnected())) {
      throw new AppError('offline', `No network for the request to ${config.url}`);
    }
    config.headers.Authorization ??= this.getCurrentAuthorization(config);
    return config;
  }

  private handleHttpError(error: AxiosError): AppError {
    const appError = convertHttpError(error);
    // A late 401 for an earlier token must not end the current session.
    const isCurrentToken =
      error.config?.headers.Authorization === this.getCurrentAuthorization(error.config);
    if (appError.code === 'session_expired' && isCurrentToken) {
      this.tokenSource.onTokenRejected();
    }
    return appError;
  }

  private getCurrentAuthorization(config?: InternalAxiosRequestConfig): string | undefined {
    return this.getAuthorizationHeaders(this.http.getUri(config)).Authorization;
  }
}

function createBearerHeaders(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

function parseReply<Reply>(schema: z.ZodType<Reply>, { config, data }: AxiosResponse): Reply {
  const result = schema.safeParse(data);
  if (!result.success) {
    const message = `The reply from ${config.url} does not match its schema`;
    throw new AppError('server_reply_invalid', message, { cause: result.error });
  }
  return result.data;
}
