import {createAction} from '@reduxjs/toolkit';
import {createApi, fetchBaseQuery, type BaseQueryFn, type FetchArgs} from '@reduxjs/toolkit/query/react';
import {RESOURCE_TAGS} from '#domain/live-updates';
import type {AppServices} from '../../platform/AppServices';
import {convertQueryError, type ApiError} from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

export const serverReachabilityChanged = createAction<boolean>('api/serverReachabilityChanged');
/** The payload is the token that the server refused. */
export const sessionRejected = createAction<string | null>('api/sessionRejected');

interface ConnectionState {
  session: {serverUrl: string; token: string | null};
}

const baseQuery: BaseQueryFn<FetchArgs, unknown, ApiError> = async (request, queryApi) => {
  const {serverUrl, token} = (queryApi.getState() as ConnectionState).session;
  const sendRequest = fetchBaseQuery({
    baseUrl: serverUrl,
    fetchFn: (queryApi.extra as AppServices).fetch,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
  });
  const result = await sendRequest(request, queryApi, {});
  const error = result.error && convertQueryError(result.error);

  if (!queryApi.signal.aborted) queryApi.dispatch(serverReachabilityChanged(error?.code !== 'SERVER_UNREACHABLE'));
  if (error?.code === 'SESSION_INVALID') queryApi.dispatch(sessionRejected(token));
  return error ? {error} : {data: result.data};
};

/** The API without endpoints. `generated/endpoints.ts` injects them. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: RESOURCE_TAGS,
  catchSchemaFailure: (error): ApiError => ({statusCode: 0, code: 'INVALID_RESPONSE', message: error.message}),
  endpoints: () => ({}),
});
