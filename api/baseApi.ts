// The RTK Query client that the generated endpoints are injected into.
import {
  createApi,
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
  type FetchBaseQueryMeta,
} from '@reduxjs/toolkit/query/react';
import type { Files, LocalFile, Services } from '../services/types';

/** The thunks' `extra` argument. */
export interface ThunkExtra {
  services: Services;
  getToken: () => string | null;
  onUnauthorized: () => void;
  syncCollection: () => Promise<boolean>;
}

/** A connection that stalls for this long is treated as offline. */
export const REQUEST_TIMEOUT_MS = 15_000;

/** Cached data older than this is shown at once and refetched behind it. */
const STALE_AFTER_SECONDS = 30;

interface RequestArgs extends FetchArgs {
  /** Uploaded as the request's body. */
  file?: LocalFile;
}

/** Gives an upload the shape of `fetch`, so that it shares the other requests' token, timeout and errors. */
function createUploadFetch(files: Files, file: LocalFile) {
  return async (input: RequestInfo): Promise<Response> => {
    const { url, headers, signal } = new Request(input);
    const { status, body } = await files.uploadFile({
      ...file,
      url,
      headers: Object.fromEntries(headers),
      signal,
    });
    return new Response(body, { status });
  };
}

const sendRequest: BaseQueryFn<
  RequestArgs,
  unknown,
  FetchBaseQueryError,
  object,
  FetchBaseQueryMeta
> = async ({ file, ...request }, api, options) => {
  const { services, getToken, onUnauthorized } = api.extra as ThunkExtra;
  const token = getToken();
  const result = await fetchBaseQuery({
    baseUrl: services.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    fetchFn: file && createUploadFetch(services.files, file),
    prepareHeaders: (headers) => {
      if (token) headers.set('Authorization', `Bearer ${token}`);
    },
  })(request, api, options);

  // A late 401 for an earlier token must not end the current session.
  if (result.error?.status === 401 && token !== null && token === getToken()) onUnauthorized();
  return result;
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  endpoints: () => ({}),
});
