// Reads a failed request, and puts it in the collector's words.
import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';
import { ERROR_MESSAGES, OFFLINE_MESSAGE, UNKNOWN_ERROR_MESSAGE } from './errorMessages';
import type { ErrorCode, ErrorResponse } from './generated';

type RequestError = Partial<FetchBaseQueryError> | undefined;

/** The server's error object, or undefined where no response from Lanyard's server arrived. */
export function getErrorBody(error: unknown): ErrorResponse['error'] | undefined {
  return ((error as RequestError)?.data as Partial<ErrorResponse> | undefined)?.error;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorBody(error)?.code;
}

/** True where the connection failed or stalled. */
export function isConnectionError(error: unknown): boolean {
  const status = (error as RequestError)?.status;
  return status === 'FETCH_ERROR' || status === 'TIMEOUT_ERROR';
}

export function getErrorMessage(error: unknown): string {
  if (isConnectionError(error)) return OFFLINE_MESSAGE;
  const code = getErrorCode(error);
  return (code && ERROR_MESSAGES[code]) ?? UNKNOWN_ERROR_MESSAGE;
}
