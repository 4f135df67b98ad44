// Arranges traders and trades through the API, for tests.
import { createPin } from '../../../testing/fixtures.ts';
import type { TestServer } from '../../../testing/test-server.ts';
import type { CollectionEdit } from '../../collection/schemas.ts';
import { ADDRESS } from '../../orders/testing/market-fixtures.ts';
import { changeQuantity, createSyncClient } from '../../sync/testing/sync-client.ts';
import type { OfferInput, Trade, TradeAction } from '../schemas.ts';

export type Trader = Awaited<ReturnType<typeof createSyncClient>>;

export function markForTrade(pinId: string, tradeQuantity = 1): CollectionEdit {
  return { type: 'setTradeQuantity', pinId, condition: 'new', tradeQuantity };
}

export function createOfferInput(
  recipientId: string,
  givenPinId: string,
  requestedPinId: string,
): OfferInput {
  return {
    recipientId,
    method: 'postal',
    givenItems: [{ pinId: givenPinId, condition: 'new', quantity: 1 }],
    requestedItems: [{ pinId: requestedPinId, condition: 'new', quantity: 1 }],
  };
}

export function createTradeFixtures(server: TestServer) {
  /** Gives `trader` two units of a new pin, one of them for trade. */
  async function addTradablePin(trader: Trader): Promise<string> {
    const { id } = await createPin(server);
    await trader.push([changeQuantity(id, 2), markForTrade(id)]);
    return id;
  }

  /** A postal trade of one unit each. In `in_progress`, the proposer has sent their pin. */
  async function createTrade(
    status: 'offered' | 'accepted' | 'in_progress' | 'completed',
    given: { proposer?: Trader; recipient?: Trader; recipientPinId?: string } = {},
  ) {
    const proposer = given.proposer ?? (await createSyncClient(server));
    const recipient = given.recipient ?? (await createSyncClient(server));
    const proposerPinId = await addTradablePin(proposer);
    const recipientPinId = given.recipientPinId ?? (await addTradablePin(recipient));
    const input = createOfferInput(recipient.id, proposerPinId, recipientPinId);
    const { id, conversationId } = (await proposer.post<Trade>('/trades', input)).body;
    const path = `/trades/${id}`;
    const applyAction = (trader: Trader, action: TradeAction) => trader.post(`${path}/actions`, { action });
    const confirmBoth = () =>
      Promise.all([proposer, recipient].map((trader) => trader.post(`${path}/receipt`)));

    if (status !== 'offered') await applyAction(recipient, 'accept');
    if (status === 'in_progress') {
      for (const trader of [proposer, recipient]) await trader.put(`${path}/address`, { address: ADDRESS });
      await proposer.put(`${path}/shipment`, { trackingNote: 'USPS 9400' });
    }
    if (status === 'completed') await confirmBoth();
    const load = async (viewer = proposer) => (await viewer.get<Trade>(path)).body;
    return {
      id,
      path,
      conversationId,
      input,
      proposer,
      recipient,
      proposerPinId,
      recipientPinId,
      applyAction,
      confirmBoth,
      load,
    };
  }

  return { addTradablePin, createTrade };
}
