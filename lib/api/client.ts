import { type AxiosInstance, create as createAxios } from 'axios';

import { getErrorStatus } from './errors';

export type ApiClient = AxiosInstance;

const REQUEST_TIMEOUT_MS = 15_000;

export function createApiClient(apiUrl: string): ApiClient {
  return createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}

/** The token is fixed for the client's lifetime, so queued work can never be sent as another learner. */
export function createAuthenticatedClient(
  apiUrl: string,
  token: string,
  onUnauthorized: () => void,
): ApiClient {
  const client = createApiClient(apiUrl);
  client.defaults.headers.common.Authorization = `Bearer ${token}`;
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (getErrorStatus(error) === 401) onUnauthorized();
    throw error;
  });
  return client;
}

export function resolveUrl(apiUrl: string, url: string): string {
  return url.startsWith('/') ? apiUrl.replace(/\/$/, '') + url : url;
}
