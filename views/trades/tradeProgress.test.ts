import type { Address, Trade, TradeSide } from '../../api/generated';
import { createSample } from '../../dev/sampleResponses';
import { listTradeSteps, listTradeTasks } from './tradeProgress';

const address = createSample('Address') as Address;
const [DAY_1, DAY_2, DAY_3] = ['2027-01-01T12:00:00Z', '2027-01-02T12:00:00Z', '2027-01-03T12:00:00Z'];

function createTrade(
  values: Partial<Trade>,
  own: Partial<TradeSide> = {},
  partner: Partial<TradeSide> = {},
): Trade {
  const sample = createSample('Trade') as Trade;
  const collector = { ...sample.ownSide.collector, handle: 'sam', displayName: 'Sam' };
  const side = { collector, address: null, trackingNote: null, sentAt: null, receivedAt: null };
  return {
    ...sample,
    method: 'postal',
    createdAt: DAY_1,
    acceptedAt: DAY_1,
    ownSide: { ...side, ...own },
    partnerSide: { ...side, ...partner },
    ...values,
  };
}

test('a postal trade starts with my address', () => {
  expect(listTradeTasks(createTrade({ status: 'accepted' }))).toEqual(['addAddress']);
});

test('I can send only once I have their address', () => {
  expect(listTradeTasks(createTrade({ status: 'accepted' }, { address }))).toEqual([]);
  expect(listTradeTasks(createTrade({ status: 'accepted' }, { address }, { address }))).toEqual(['markSent']);
});

test('I can confirm receipt although they have not marked their pins sent', () => {
  const trade = createTrade({ status: 'in_progress' }, { address, sentAt: DAY_2 }, { address });
  expect(listTradeTasks(trade)).toEqual(['confirmReceipt']);
});

test('an in-person trade needs only the confirmation', () => {
  expect(listTradeTasks(createTrade({ status: 'accepted', method: 'in_person' }))).toEqual([
    'confirmReceipt',
  ]);
});

test('a closed trade’s timeline has what happened, in order, and nothing upcoming', () => {
  const trade = createTrade({ status: 'cancelled' }, { sentAt: DAY_3 }, { sentAt: DAY_2 });
  expect(listTradeSteps(trade, Date.parse(DAY_3)).map(({ label }) => label)).toEqual([
    'Offered',
    'Accepted',
    'Sam sent their pins',
    'You sent your pins',
    'Cancelled',
  ]);
});
