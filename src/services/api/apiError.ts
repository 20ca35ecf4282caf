import type {FetchBaseQueryError} from '@reduxjs/toolkit/query';
import {z} from 'zod';

const apiErrorSchema = z.object({
  /** 0 when no usable response arrived. */
  statusCode: z.number(),
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

export type ApiError = z.infer<typeof apiErrorSchema>;

/** Returns `error` if it came from an endpoint, and undefined for any other thrown value. */
export function parseApiError(error: unknown): ApiError | undefined {
  return apiErrorSchema.safeParse(error).data;
}

/** A response without the server's error body came from a proxy or captive portal, so the server was not reached. */
export function convertQueryError(error: FetchBaseQueryError): ApiError {
  return (
    parseApiError(error.data) ?? {statusCode: 0, code: 'SERVER_UNREACHABLE', message: `Request failed: ${error.status}`}
  );
}

/** Returns whether the server has definitely refused the request, so that repeating it unchanged is pointless. */
export function isRefusal(error: unknown): boolean {
  const statusCode = parseApiError(error)?.statusCode ?? 0;
  return statusCode >= 400 && statusCode < 500 && ![401, 408, 429].includes(statusCode);
}

/** Returns whether the server answered, but with a failure of its own or a body that the app cannot read. */
export function isServerFault(error: unknown): boolean {
  const apiError = parseApiError(error);
  return apiError !== undefined && (apiError.statusCode >= 500 || apiError.code === 'INVALID_RESPONSE');
}
