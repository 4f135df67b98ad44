// Request and response schemas of orders and payouts.
import { z } from '@hono/zod-openapi';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { allowNull, countrySchema, createTextSchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { conditionSchema } from '../collection/schemas.ts';
import { collectorSummarySchema } from '../users/collector-summary.ts';
import { orderStatusEnum } from './tables.ts';

const addressLineSchema = createTextSchema(LIMITS.addressLineLength);
const postalCodePatterns: Record<string, string> = LIMITS.postalCodePatterns;
const regionCountries: readonly string[] = LIMITS.regionCountries;

export const addressSchema = z
  .object({
    name: addressLineSchema.min(1),
    line1: addressLineSchema.min(1),
    line2: addressLineSchema,
    city: addressLineSchema.min(1),
    region: addressLineSchema,
    postalCode: addressLineSchema,
    country: countrySchema,
  })
  .openapi('Address');

/** Adds the destination's rules, which stored addresses are not checked against again. */
export const addressInputSchema = addressSchema
  .refine(({ country, region }) => region !== '' || !regionCountries.includes(country), {
    path: ['region'],
    message: 'is required in this country',
  })
  .refine(({ country, postalCode }) => new RegExp(postalCodePatterns[country] ?? '', 'i').test(postalCode), {
    path: ['postalCode'],
    message: 'is not a postal code of this country',
  });

const orderRoleSchema = z.enum(['buyer', 'seller']).openapi('OrderRole');

const orderItemSchema = z
  .object({
    listingId: idSchema,
    pinId: idSchema,
    pinName: z.string(),
    photoUrl: z.string(),
    condition: conditionSchema,
    quantity: z.int(),
    unitCents: z.int(),
  })
  .openapi('OrderItem');

export const orderSchema = z
  .object({
    id: idSchema,
    number: z.int(),
    role: orderRoleSchema,
    status: z.enum(orderStatusEnum.enumValues).openapi('OrderStatus'),
    buyer: collectorSummarySchema,
    seller: collectorSummarySchema,
    items: z.array(orderItemSchema),
    shippingCents: z.int(),
    totalCents: z.int(),
    payoutCents: z
      .int()
      .nullable()
      .openapi({ description: 'For the seller: the total less the platform fee' }),
    currency: z.string(),
    address: allowNull(addressSchema),
    paymentUrl: z.string().nullable().openapi({ description: 'For the buyer, while payment is pending' }),
    trackingNote: z.string().nullable(),
    isHeld: z.boolean(),
    settlement: z.enum(['refund', 'payout']).nullable(),
    dueAt: timestampSchema
      .nullable()
      .openapi({ description: 'When the order is cancelled, refunded or completed automatically' }),
    createdAt: timestampSchema,
    paidAt: timestampSchema.nullable(),
    shippedAt: timestampSchema.nullable(),
    completedAt: timestampSchema.nullable(),
    cancelledAt: timestampSchema.nullable(),
    refundedAt: timestampSchema.nullable(),
    settledAt: timestampSchema.nullable(),
  })
  .openapi('Order');

export const orderPageSchema = createPageSchema('OrderPage', orderSchema);
export const orderParamsSchema = z.object({ orderId: idSchema });
export const orderQuerySchema = pageQuerySchema.extend({ role: orderRoleSchema });

export const checkoutSchema = z
  .object({ sellerId: idSchema, address: addressInputSchema, expectedTotalCents: z.int().min(0) })
  .openapi('Checkout');

export const shipmentSchema = z
  .object({ trackingNote: createTextSchema(LIMITS.trackingNoteLength) })
  .openapi('Shipment');

export const payoutsSchema = z
  .object({
    accountStatus: z.enum(['unsupported', 'missing', 'incomplete', 'ready']).openapi('PayoutAccountStatus'),
    currency: z.string(),
    pendingCents: z.int(),
    paidOutCents: z.int(),
    feeBasisPoints: z.int(),
  })
  .openapi('Payouts');

export type Address = z.infer<typeof addressSchema>;
export type Order = z.infer<typeof orderSchema>;
export type OrderQuery = z.infer<typeof orderQuerySchema>;
export type Checkout = z.infer<typeof checkoutSchema>;
export type Payouts = z.infer<typeof payoutsSchema>;
