// Checkout, orders and payouts, and the routes that the payment processor calls or returns to.
import { z } from '@hono/zod-openapi';
import { renderReturnPage } from '../../html/app-pages.ts';
import { defineRoute } from '../../http/define-route.ts';
import { createOrder } from './create-order.ts';
import { listOrders } from './load-orders.ts';
import { cancelOrder, completeOrder, getOrder, refundOrder, shipOrder } from './order-actions.ts';
import { getPayouts, startPayoutOnboarding } from './payouts.ts';
import { receiveWebhook } from './receive-webhook.ts';
import * as schemas from './schemas.ts';

export const orderRoutes = [
  defineRoute({
    method: 'post',
    path: '/orders',
    operationId: 'createOrder',
    summary: "Check out one seller's items in my cart",
    access: 'collector',
    rateLimit: { name: 'checkouts', maxCount: 60, windowSeconds: 3_600 },
    body: schemas.checkoutSchema,
    response: schemas.orderSchema,
    handle: (dependencies, { user, body }) => createOrder(dependencies, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/orders',
    operationId: 'listOrders',
    summary: 'List my purchases or sales',
    access: 'collector',
    query: schemas.orderQuerySchema,
    response: schemas.orderPageSchema,
    handle: ({ database }, { user, query }) => listOrders(database, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/orders/{orderId}',
    operationId: 'getOrder',
    summary: 'Get my purchase or sale',
    access: 'collector',
    params: schemas.orderParamsSchema,
    response: schemas.orderSchema,
    handle: (dependencies, { user, params }) => getOrder(dependencies, user.id, params.orderId),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/{orderId}/cancellation',
    operationId: 'cancelOrder',
    summary: 'Cancel my unpaid purchase',
    access: 'collector',
    allowsSuspended: true,
    params: schemas.orderParamsSchema,
    handle: (dependencies, { user, params }) => cancelOrder(dependencies, user.id, params.orderId),
  }),
  defineRoute({
    method: 'put',
    path: '/orders/{orderId}/shipment',
    operationId: 'shipOrder',
    summary: 'Mark my sale as shipped, or change its tracking note',
    access: 'collector',
    allowsSuspended: true,
    params: schemas.orderParamsSchema,
    body: schemas.shipmentSchema,
    handle: (dependencies, { user, params, body }) =>
      shipOrder(dependencies, user.id, params.orderId, body.trackingNote),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/{orderId}/completion',
    operationId: 'completeOrder',
    summary: 'Confirm that my purchase arrived',
    access: 'collector',
    allowsSuspended: true,
    params: schemas.orderParamsSchema,
    handle: (dependencies, { user, params }) => completeOrder(dependencies, user.id, params.orderId),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/{orderId}/refund',
    operationId: 'refundOrder',
    summary: 'Refund my sale, or any order as a moderator',
    access: 'collector',
    allowsSuspended: true,
    params: schemas.orderParamsSchema,
    handle: (dependencies, { user, params }) => refundOrder(dependencies, user, params.orderId),
  }),
  defineRoute({
    method: 'get',
    path: '/me/payouts',
    operationId: 'getPayouts',
    summary: 'Get my payout account and earnings',
    access: 'collector',
    response: schemas.payoutsSchema,
    handle: (dependencies, { user }) => getPayouts(dependencies, user.id),
  }),
  defineRoute({
    method: 'post',
    path: '/me/payouts/onboarding',
    operationId: 'startPayoutOnboarding',
    summary: "Get a link to the processor's payout setup",
    access: 'collector',
    allowsSuspended: true,
    rateLimit: { name: 'payout_onboarding', maxCount: 30, windowSeconds: 3_600 },
    response: z.object({ url: z.string() }).openapi('PayoutOnboarding'),
    handle: (dependencies, { user }) => startPayoutOnboarding(dependencies, user),
  }),
];

export const processorRoutes = [
  defineRoute({
    method: 'post',
    path: '/webhooks/payments',
    operationId: 'receivePaymentWebhook',
    summary: 'Receive a signed event from the payment processor',
    access: 'guest',
    handle: (dependencies, { context }) => receiveWebhook(dependencies, context.req.raw),
  }),
  defineRoute({
    method: 'get',
    path: '/return/orders/{orderId}',
    operationId: 'getOrderReturnPage',
    summary: 'Forward from the payment page to the app',
    access: 'guest',
    params: schemas.orderParamsSchema,
    responseMediaType: 'text/html',
    handle: (_, { params }) =>
      renderReturnPage(`orders/${params.orderId}`, 'Your order’s status is waiting in Lanyard.'),
  }),
  defineRoute({
    method: 'get',
    path: '/return/payouts',
    operationId: 'getPayoutReturnPage',
    summary: 'Forward from payout setup to the app',
    access: 'guest',
    responseMediaType: 'text/html',
    handle: () => renderReturnPage('payouts', 'Lanyard shows whether your payout account is ready.'),
  }),
];
