import { isAxiosError } from 'axios';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** The server's stable error code, or undefined if the request got no error reply. */
export function getErrorCode(error: unknown): string | undefined {
  if (!isAxiosError<{ errors?: { code: string }[] } | null>(error)) return undefined;
  return error.response?.data?.errors?.[0]?.code;
}

/** Whether sending the same request again cannot succeed. */
export function isPermanentError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status !== undefined && status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}
