import { type AxiosError, HttpStatusCode } from 'axios';

import { AppError } from '@/domain/appError';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

export class RateLimitError extends AppError {
  constructor(
    message: string,
    /** The timestamp from which the server accepts the request again. */
    readonly retryAt: number,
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
    const retryAfterSeconds =
      Number(response.headers['retry-after']) || DEFAULT_RETRY_AFTER_SECONDS;
    return new RateLimitError(message, Date.now() + retryAfterSeconds * 1000);
  }
  return new AppError('server_error', message);
}
