import { type AxiosError, type AxiosInstance, create } from 'axios';
import type { TokenSource } from './tokens';

export type Http = AxiosInstance;

const TIMEOUT_MS = 10_000;
const BEARER = 'Bearer ';

/** A reply that is not JSON is a failure: a Wi-Fi portal answers every call with a page. */
export const createHttp = (baseURL: string): Http =>
  create({
    baseURL,
    timeout: TIMEOUT_MS,
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

/** Sends the bearer token and, where it has expired, renews it and tries once more. */
export function createSignedInHttp(
  baseURL: string,
  tokens: TokenSource,
  workspaceId?: string,
): Http {
  const http = createHttp(baseURL);
  const retry = createHttp(baseURL);
  for (const client of [http, retry]) {
    client.interceptors.request.use(async (config) => {
      config.headers.set('Authorization', BEARER + (await tokens.current()));
      if (workspaceId) config.headers.set('X-Workspace-Id', workspaceId);
      return config;
    });
  }
  http.interceptors.response.use(undefined, async (error: AxiosError) => {
    // By status, since the body of a refused download is a blob.
    if (!error.config || error.response?.status !== 401) throw error;
    await tokens.renew(String(error.config.headers.get('Authorization')).slice(BEARER.length));
    return retry.request(error.config);
  });
  return http;
}
