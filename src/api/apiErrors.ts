import { type AxiosError, HttpStatusCode } from 'axios';

import { AppError } from '@/domain/appError';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

export class RateLimitError extends AppError {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', message);
  }
}

/** The result has no `cause`, because `error` holds the access token and the sign-in code. */
export function convertHttpError(error: AxiosError): AppError {
  const { config, response } = error;
  const message = `Request to ${config?.url} failed: ${error.message}`;
  if (!response) {
    return new AppError('server_unreachable', message);
  }
  if (response.status === HttpStatusCode.Unauthorized) {
    const code = config?.url === '/auth/verify' ? 'sign_in_code_invalid' : 'session_expired';
    return new AppError(code, message);
  }
  if (response.status === HttpStatusCode.TooManyRequests) {
    const retryAfterSeconds = Number(response.headers['retry-after']);
    return new RateLimitError(message, retryAfterSeconds || DEFAULT_RETRY_AFTER_SECONDS);
  }
  return new AppError('server_error', message);
}
