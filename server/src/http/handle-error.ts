// Turns anything that a request throws into the API's one error shape.
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { MediaStoreError } from '../adapters/media-store.ts';
import { isConnectionFailure } from '../db/connection-failure.ts';
import type { AppEnvironment } from './environment.ts';
import { ApiError, type ErrorResponse } from './errors.ts';

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  // Hono's validators throw these for a malformed body and for a wrong Content-Type.
  if (error instanceof HTTPException && error.status === 400)
    return new ApiError('validation_failed', error.message);
  if (error instanceof HTTPException && error.status === 415) {
    return new ApiError('unsupported_media_type', 'Content-Type does not match what this route accepts');
  }
  if (error instanceof MediaStoreError)
    return new ApiError('service_unavailable', 'The media store is unavailable');
  if (isConnectionFailure(error)) return new ApiError('service_unavailable', 'The database is unreachable');
  return new ApiError('internal_error', 'Unexpected server error');
}

export function handleError(error: Error, context: Context<AppEnvironment>): Response {
  const { code, message, details, status } = convertToApiError(error);
  const { requestId, dependencies } = context.var;
  if (status >= 500 && !(error instanceof ApiError))
    dependencies.logger.error({ error, requestId }, 'Request failed');
  if (details.retryAfterSeconds) context.header('Retry-After', String(details.retryAfterSeconds));
  return context.json<ErrorResponse>({ error: { code, message, ...details, requestId } }, status);
}
