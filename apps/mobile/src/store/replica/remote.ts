import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { type Failure, failureOf } from '@/services/failure';
import type { Http } from '@/services/http';

type Call = (http: Http) => Promise<unknown>;

const callServer: BaseQueryFn<Call, unknown, Failure> = (call, { extra }) =>
  call(extra as Http).then(
    (data) => ({ data: data ?? null }),
    (error: unknown) => ({ error: failureOf(error) }),
  );

/**
 * What only the server can answer, such as reports and older records. A feature adds its
 * endpoints with `injectEndpoints`, each as `query: (args) => (http) => aService(http, args)`.
 */
export const remote = createApi({
  reducerPath: 'remote',
  baseQuery: callServer,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
