// Request and response schemas of the cart.
import { z } from '@hono/zod-openapi';
import { allowNull, idSchema } from '../../http/schemas.ts';
import { listingSchema } from '../listings/schemas.ts';
import { addressSchema } from '../orders/schemas.ts';
import { collectorSummarySchema } from '../users/collector-summary.ts';

const cartItemSchema = z
  .object({
    listing: listingSchema,
    quantity: z.int(),
    maxQuantity: z
      .int()
      .openapi({ description: 'What this buyer can buy now; 0 if the listing is unavailable' }),
    purchaseQuantity: z.int().openapi({ description: 'The lesser of quantity and maxQuantity' }),
    unitCents: z.int(),
    previousUnitCents: z
      .int()
      .nullable()
      .openapi({ description: 'Set if the price has changed since it was added' }),
  })
  .openapi('CartItem');

const cartGroupSchema = z
  .object({
    seller: collectorSummarySchema,
    items: z.array(cartItemSchema),
    currency: z.string(),
    shippingCents: z
      .int()
      .nullable()
      .openapi({ description: 'Null if the seller does not ship to the destination' }),
    totalCents: z.int(),
    unpaidOrderId: idSchema.nullable(),
  })
  .openapi('CartGroup');

export const cartSchema = z
  .object({
    groups: z.array(cartGroupSchema),
    destination: z.string(),
    lastAddress: allowNull(addressSchema),
  })
  .openapi('Cart');

export const marketSummarySchema = z
  .object({
    currency: z.string(),
    isoMatchCount: z.int(),
    cartItemCount: z.int(),
    unshippedSaleCount: z.int(),
  })
  .openapi('MarketSummary');

export type CartItem = z.infer<typeof cartItemSchema>;
export type CartGroup = z.infer<typeof cartGroupSchema>;
export type Cart = z.infer<typeof cartSchema>;
export type MarketSummary = z.infer<typeof marketSummarySchema>;
