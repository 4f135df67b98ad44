// The API's closed set of error codes, and the error that operations throw.
import { z } from '@hono/zod-openapi';

const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  unauthorized: 401,
  forbidden: 403,
  profile_required: 403,
  not_found: 404,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  code_incorrect: 400,
  code_expired: 400,
  code_attempts_exceeded: 400,
  identity_invalid: 400,
  account_suspended: 403,
  already_decided: 409,
  file_unreadable: 400,
  handle_taken: 409,
  collector_unavailable: 404,
  email_unavailable: 503,

  image_corrupt: 400,
  image_too_large: 413,
  image_unsupported: 415,
  scanner_busy: 503,

  invalid_transition: 409,
  listing_removed: 410,
  already_listed: 409,
  quantity_exceeds_owned: 400,
  units_reserved: 409,
  shipping_required: 409,
  payout_country_unsupported: 409,
  payout_account_required: 409,
  listing_not_purchasable: 409,
  cart_full: 409,
  stock_unavailable: 409,
  shipping_unavailable: 409,
  total_changed: 409,
  total_too_low: 409,
  total_too_high: 409,
  unpaid_order_exists: 409,
  unpaid_order_limit: 409,
  payment_unavailable: 503,
  webhook_signature_invalid: 400,

  trade_pins_unavailable: 409,
  quantity_limit: 409,
  already_rated: 409,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorCodeSchema = z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).openapi('ErrorCode');

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
      retryAfterSeconds: z.int().optional(),
      totalCents: z.int().optional().openapi({ description: 'The current total, with total_changed' }),
      requestId: z.string(),
    }),
  })
  .openapi('ErrorResponse');

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

interface ErrorDetails {
  /** A message for each invalid input field, keyed by its dotted path. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
  totalCents?: number;
}

export class ApiError extends Error {
  readonly status: (typeof STATUS_BY_ERROR_CODE)[ErrorCode];

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

export function createValidationError(fields: Record<string, string>): ApiError {
  const problems = Object.entries(fields).map(([field, message]) => `${field}: ${message}`);
  return new ApiError('validation_failed', problems.join('; '), { fields });
}

/** Returns `value`, or throws not_found with `description`, such as `Pin ${pinId}`. */
export function requireFound<Value>(value: Value | null | undefined, description: string): Value {
  if (value === undefined || value === null) throw new ApiError('not_found', `${description} does not exist`);
  return value;
}
