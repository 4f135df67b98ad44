// The cart, and the Market tab's summary.
import { z } from '@hono/zod-openapi';
import { defineRoute } from '../../http/define-route.ts';
import { countrySchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { listingParamsSchema } from '../listings/schemas.ts';
import { removeCartItems, setCartQuantity } from './edit-cart.ts';
import { getCart } from './get-cart.ts';
import { getMarketSummary } from './get-market-summary.ts';
import { cartSchema, marketSummarySchema } from './schemas.ts';

export const cartRoutes = [
  defineRoute({
    method: 'get',
    path: '/market',
    operationId: 'getMarketSummary',
    summary: "Get the market's currency and my counts",
    access: 'guest',
    response: marketSummarySchema,
    handle: (dependencies, { user }) => getMarketSummary(dependencies, user?.id),
  }),
  defineRoute({
    method: 'get',
    path: '/cart',
    operationId: 'getCart',
    summary: 'Get my cart, priced by seller',
    access: 'collector',
    query: z.object({ destination: countrySchema.optional() }),
    response: cartSchema,
    handle: ({ database }, { user, query }) => getCart(database, user, query.destination),
  }),
  defineRoute({
    method: 'put',
    path: '/cart/items/{listingId}',
    operationId: 'setCartQuantity',
    summary: 'Put a quantity of a listing in my cart',
    access: 'collector',
    params: listingParamsSchema,
    body: z.object({ quantity: z.int().min(1).max(LIMITS.ownedQuantity) }),
    handle: (dependencies, { user, params, body }) =>
      setCartQuantity(dependencies, user.id, params.listingId, body.quantity),
  }),
  defineRoute({
    method: 'delete',
    path: '/cart/items/{listingId}',
    operationId: 'removeCartItem',
    summary: 'Remove a listing from my cart',
    access: 'collector',
    params: listingParamsSchema,
    handle: ({ database }, { user, params }) => removeCartItems(database, user.id, [params.listingId]),
  }),
];
