// One collector's resources, and what each route with a path parameter must return to another collector.
import { createActiveAccount } from '../modules/account-deletion/testing/create-active-account.ts';
import { createMessage } from '../modules/messages/testing/create-message.ts';
import { ADDRESS, createMarketFixtures } from '../modules/orders/testing/market-fixtures.ts';
import { createTradeFixtures } from '../modules/trades/testing/trade-fixtures.ts';
import { createCollector } from './fixtures.ts';
import type { TestClient } from './test-client.ts';
import type { TestServer } from './test-server.ts';

export interface NonOwnerCase {
  /** The values of the path's parameters, in order. */
  values: string[];
  /** A valid body, so that only authorisation can refuse the request. */
  body?: object;
  /** Replaces the new collector, where a valid body needs rows of the caller's own. */
  nonOwner?: TestClient;
  status: number;
}

export const PRIVATE_TEXT = 'a private remark';

/** Keyed by operationId. Moderator routes need no entry, and neither do routes of the catalog and its media. */
export async function arrangePrivateResources(server: TestServer) {
  const market = createMarketFixtures(server);
  const owner = await createActiveAccount(server);
  const listing = await market.createListing({ seller: owner, quantity: 5 });
  const [unpaidOrder, paidOrder, shippedOrder] = [
    await market.createOrder('pending_payment', listing),
    await market.createOrder('paid', listing),
    await market.createOrder('shipped', listing),
  ];
  const { pinId } = listing;
  const otherListing = await market.createListing({ pinId });
  const comment = (await owner.post<{ id: string }>(`${listing.path}/comments`, { body: 'Hello' })).body;
  const { conversationId } = await createMessage(owner, await createCollector(server), PRIVATE_TEXT);
  const { createTrade } = createTradeFixtures(server);
  const [trade, completedTrade] = [
    await createTrade('in_progress', { proposer: owner }),
    await createTrade('completed', { proposer: owner }),
  ];
  const boardId = await owner.createBoard(false, [pinId]);
  await owner.push([
    { type: 'updateBoard', boardId, fields: { name: PRIVATE_TEXT } },
    { type: 'setNote', pinId, condition: 'new', note: PRIVATE_TEXT },
    { type: 'setTradeQuantity', pinId, condition: 'new', tradeQuantity: 1 },
  ]);

  const expectStatus = (status: number, id: string, body?: object): NonOwnerCase => ({
    values: [id],
    body,
    status,
  });
  const cases: Record<string, NonOwnerCase> = {
    // Private: the response is the same as for a resource that does not exist.
    updateListing: { ...expectStatus(404, listing.id, otherListing.input), nonOwner: otherListing.seller },
    setListingStatus: expectStatus(404, listing.id, { status: 'paused' }),
    deleteListing: expectStatus(404, listing.id),
    deleteComment: expectStatus(404, comment.id),
    getOrder: expectStatus(404, paidOrder.id),
    cancelOrder: expectStatus(404, unpaidOrder.id),
    shipOrder: expectStatus(404, paidOrder.id, { trackingNote: '' }),
    completeOrder: expectStatus(404, shippedOrder.id),
    refundOrder: expectStatus(404, paidOrder.id),
    getTrade: expectStatus(404, trade.id),
    applyTradeAction: expectStatus(404, trade.id, { action: 'cancel' }),
    setTradeAddress: expectStatus(404, trade.id, { address: ADDRESS }),
    markTradeSent: expectStatus(404, trade.id, { trackingNote: '' }),
    confirmTradeReceipt: expectStatus(404, trade.id),
    getOwnRating: { values: ['trade', completedTrade.id], status: 404 },
    ratePartner: { values: ['trade', completedTrade.id], body: { isPositive: false }, status: 404 },
    getScan: expectStatus(404, owner.scanId),
    getScanImage: expectStatus(404, owner.scanId),
    getPublicBoard: expectStatus(404, boardId),
    getBoardPage: expectStatus(404, boardId),
    getConversation: expectStatus(404, conversationId),
    listMessages: expectStatus(404, conversationId),
    sendMessage: expectStatus(404, conversationId, { body: 'Hello' }),
    markConversationRead: expectStatus(404, conversationId, { sequence: 1 }),

    // Public: the walk checks that the response holds nothing private.
    getHandleAvailability: expectStatus(200, owner.handle),
    getListing: expectStatus(200, listing.id),
    getListingPage: expectStatus(200, listing.id),
    listComments: expectStatus(200, listing.id),
    getOrderReturnPage: expectStatus(200, paidOrder.id),
    getCollector: expectStatus(200, owner.id),
    getCollectorPage: expectStatus(200, owner.id),
    listFollows: expectStatus(200, owner.id),
    listSharedPins: expectStatus(200, owner.id),
    listTradablePins: expectStatus(200, owner.id),
    listTraders: expectStatus(200, pinId),
    getPinPage: expectStatus(200, pinId),
    getSetPage: expectStatus(404, pinId),

    // These change only the caller's own rows.
    createComment: expectStatus(200, listing.id, { body: 'Hello' }),
    setCartQuantity: expectStatus(204, listing.id, { quantity: 1 }),
    removeCartItem: expectStatus(204, listing.id),
    followCollector: expectStatus(204, owner.id),
    unfollowCollector: expectStatus(204, owner.id),
    blockCollector: expectStatus(204, owner.id),
    unblockCollector: expectStatus(204, owner.id),
  };
  return { owner, pinId, cases };
}
