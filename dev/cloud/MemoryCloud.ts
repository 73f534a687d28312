import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Cloud } from '@/platform/cloud';
import type { DownloadRequest, FileDownloader, FileStore } from '@/platform/files';
import type { Unsubscribe } from '@/platform/unsubscribe';

import { MemoryServer, type ServerRequest } from './MemoryServer';

type HttpReply = Pick<AxiosResponse<string>, 'status' | 'data' | 'headers'>;

const FAULT_REPLIES = {
  serverError: { status: 503, data: '', headers: {} },
  malformed: { status: 200, data: '<html>Log in to the plant network</html>', headers: {} },
  unauthorized: { status: 401, data: '', headers: {} },
  rateLimited: { status: 429, data: '', headers: { 'retry-after': '90' } },
} satisfies Record<string, HttpReply>;

/** `slow` never answers. `interrupted` fails a download after half of its bytes. */
export type CloudFault = keyof typeof FAULT_REPLIES | 'offline' | 'slow' | 'interrupted';

/** The network between the app and a `MemoryServer`, with fault injection. */
export class MemoryCloud implements Cloud {
  readonly baseUrl = 'https://cloud.example.com/api';
  readonly server = new MemoryServer();
  /** Every API request and download, oldest first. */
  readonly requests: { url: string; headers: Record<string, unknown> }[] = [];
  /** The duration of each reply, and of each half of a download. */
  latencyMs = 0;

  private fault: CloudFault | null = null;
  private faultUrlPart = '';

  /** Applies `fault` to every request whose URL contains `urlPart`. Null ends the fault. */
  setFault(fault: CloudFault | null, urlPart = ''): void {
    this.fault = fault;
    this.faultUrlPart = urlPart;
  }

  readonly httpAdapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const query = config.params ? `?${new URLSearchParams(config.params)}` : '';
    const url = `${config.baseURL}${config.url}${query}`;
    this.requests.push({ url, headers: config.headers.toJSON() });
    const reply = (await this.applyFault(url, config.timeout)) ?? this.getServerReply(config);
    await waitForDuration(this.latencyMs);

    const response = { ...reply, statusText: '', config };
    if (!config.validateStatus?.(reply.status)) {
      throw new AxiosError(`Status ${reply.status}`, undefined, config, undefined, response);
    }
    return response;
  };

  onCatalogueChanged(accessToken: string, listener: () => void): Unsubscribe {
    return this.server.openSocket(accessToken, listener);
  }

  createFileDownloader(fileStore: FileStore): FileDownloader {
    return { downloadFile: request => this.downloadFile(fileStore, request) };
  }

  private async downloadFile(
    fileStore: FileStore,
    request: DownloadRequest,
  ): Promise<{ statusCode: number }> {
    const { url, headers, destinationPath, timeoutMs } = request;
    this.requests.push({ url, headers });
    const isInterrupted = this.getFault(url) === 'interrupted';
    const faultReply = isInterrupted ? null : await this.applyFault(url, timeoutMs);
    const content = this.server.firmwareFiles.get(url.replace(`${this.baseUrl}/`, ''));
    if (faultReply || !content) {
      await fileStore.writeFile(destinationPath, faultReply?.data ?? '');
      return { statusCode: faultReply?.status ?? 404 };
    }

    for (const byteCount of [Math.floor(content.length / 2), content.length]) {
      await waitForDuration(this.latencyMs);
      if (request.signal.aborted || (isInterrupted && byteCount === content.length)) {
        throw new Error(`Download of ${url} was interrupted`);
      }
      await fileStore.writeFile(destinationPath, content.subarray(0, byteCount));
      request.onProgress(byteCount, content.length);
    }
    return { statusCode: 200 };
  }

  private getServerReply(config: InternalAxiosRequestConfig): HttpReply {
    const { status, body } = this.server.handleRequest({
      path: config.url as ServerRequest['path'],
      query: config.params ?? {},
      body: JSON.parse(config.data ?? '{}'),
      accessToken: String(config.headers.Authorization).replace('Bearer ', ''),
    });
    return { status, data: body ? JSON.stringify(body) : '', headers: {} };
  }

  private getFault(url: string): CloudFault | null {
    return url.includes(this.faultUrlPart) ? this.fault : null;
  }

  /** Rejects for a network fault, and otherwise resolves to the fault's reply, if any. */
  private async applyFault(url: string, timeoutMs = 0): Promise<HttpReply | null> {
    const fault = this.getFault(url);
    if (fault === 'slow') {
      await waitForDuration(timeoutMs);
      throw new AxiosError(`Timeout of ${timeoutMs} ms exceeded`, AxiosError.ECONNABORTED);
    }
    if (fault === 'offline' || fault === 'interrupted') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    return fault && FAULT_REPLIES[fault];
  }
}

/** Uses no timer for 0 ms, so that tests with a fake clock need not advance it. */
async function waitForDuration(durationMs: number): Promise<void> {
  if (durationMs > 0) {
    await new Promise<void>(resolve => setTimeout(resolve, durationMs));
  }
}
