// Trade matches, offers and the steps of a trade.
import { defineRoute } from '../../http/define-route.ts';
import { shipmentSchema } from '../orders/schemas.ts';
import { collectorParamsSchema } from '../social/schemas.ts';
import { createOffer } from './create-offer.ts';
import { listTradablePins } from './list-tradable-pins.ts';
import { listTradeMatches } from './list-trade-matches.ts';
import { listTrades, loadTrade } from './load-trades.ts';
import * as schemas from './schemas.ts';
import { applyTradeAction, confirmTradeReceipt, markTradeSent, setTradeAddress } from './trade-actions.ts';

export const tradeMatchRoutes = [
  defineRoute({
    method: 'get',
    path: '/trade-matches',
    operationId: 'listTradeMatches',
    summary: 'List the collectors who have for trade what I wish for',
    access: 'collector',
    query: schemas.tradeMatchQuerySchema,
    response: schemas.tradeMatchPageSchema,
    handle: ({ database }, { user, query }) => listTradeMatches(database, user.id, query),
  }),
];

export const tradeRoutes = [
  defineRoute({
    method: 'get',
    path: '/collectors/{collectorId}/tradable-pins',
    operationId: 'listTradablePins',
    summary: 'List the pins that one side can put in an offer between me and a collector',
    access: 'collector',
    params: collectorParamsSchema,
    query: schemas.tradablePinQuerySchema,
    response: schemas.tradablePinPageSchema,
    handle: ({ database }, { user, params, query }) =>
      listTradablePins(database, user.id, params.collectorId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/trades',
    operationId: 'createOffer',
    summary: 'Send a trade offer or a counter-offer',
    access: 'collector',
    rateLimit: { name: 'trade_offers', maxCount: 120, windowSeconds: 3_600 },
    body: schemas.offerInputSchema,
    response: schemas.tradeSchema,
    handle: (dependencies, { user, body }) => createOffer(dependencies, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/trades',
    operationId: 'listTrades',
    summary: 'List my active or past trades',
    access: 'collector',
    query: schemas.tradeQuerySchema,
    response: schemas.tradePageSchema,
    handle: ({ database }, { user, query }) => listTrades(database, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/trades/{tradeId}',
    operationId: 'getTrade',
    summary: 'Get my trade',
    access: 'collector',
    params: schemas.tradeParamsSchema,
    response: schemas.tradeSchema,
    handle: ({ database }, { user, params }) => loadTrade(database, user.id, params.tradeId),
  }),
  defineRoute({
    method: 'post',
    path: '/trades/{tradeId}/actions',
    operationId: 'applyTradeAction',
    summary: 'Accept, decline or withdraw an offer, or cancel an accepted trade',
    access: 'collector',
    allowsSuspended: true,
    params: schemas.tradeParamsSchema,
    body: schemas.tradeActionSchema,
    handle: (dependencies, { user, params, body }) =>
      applyTradeAction(dependencies, user.id, params.tradeId, body.action),
  }),
  defineRoute({
    method: 'put',
    path: '/trades/{tradeId}/address',
    operationId: 'setTradeAddress',
    summary: 'Give my address for a postal trade',
    access: 'collector',
    allowsSuspended: true,
    params: schemas.tradeParamsSchema,
    body: schemas.tradeAddressSchema,
    handle: (dependencies, { user, params, body }) =>
      setTradeAddress(dependencies, user.id, params.tradeId, body.address),
  }),
  defineRoute({
    method: 'put',
    path: '/trades/{tradeId}/shipment',
    operationId: 'markTradeSent',
    summary: 'Mark my pins as sent, or change their tracking note',
    access: 'collector',
    allowsSuspended: true,
    params: schemas.tradeParamsSchema,
    body: shipmentSchema,
    handle: (dependencies, { user, params, body }) =>
      markTradeSent(dependencies, user.id, params.tradeId, body.trackingNote),
  }),
  defineRoute({
    method: 'post',
    path: '/trades/{tradeId}/receipt',
    operationId: 'confirmTradeReceipt',
    summary: "Confirm that I have the other side's pins",
    access: 'collector',
    allowsSuspended: true,
    params: schemas.tradeParamsSchema,
    handle: (dependencies, { user, params }) => confirmTradeReceipt(dependencies, user.id, params.tradeId),
  }),
];
