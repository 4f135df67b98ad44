// Turns anything that a request throws into the API's one error shape.
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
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
  return new ApiError('internal_error', 'Unexpected server error');
}

export function handleError(error: Error, context: Context<AppEnvironment>): Response {
  const { code, message, details, status } = convertToApiError(error);
  const { requestId, dependencies } = context.var;
  if (code === 'internal_error') dependencies.logger.error({ error, requestId }, 'Request failed');
  if (details.retryAfterSeconds) context.header('Retry-After', String(details.retryAfterSeconds));
  return context.json<ErrorResponse>({ error: { code, message, ...details, requestId } }, status);
}
