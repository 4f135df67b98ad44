// What I give beside what I get, each with its market value.
import { joinDetails } from '../../utils/format';
import { formatTradeValue, listPinNames, type TradeSides, type TradeUnits } from '../../utils/tradeLabels';
import { PinExchange } from './PinExchange';

export const formatSideLabel = (name: string, items: TradeUnits[]) =>
  joinDetails(name, formatTradeValue(items));

/** The same in words, for screen readers. */
export function describeTerms({ givenItems, receivedItems }: TradeSides): string {
  return `${formatSideLabel('You give', givenItems)}: ${listPinNames(givenItems)}. ${formatSideLabel('You get', receivedItems)}: ${listPinNames(receivedItems)}`;
}

const toStripContent = (name: string, items: TradeUnits[]) => ({
  label: formatSideLabel(name, items),
  items,
  totalCount: items.length,
});

export function TradeTerms({ givenItems, receivedItems }: TradeSides) {
  return (
    <PinExchange
      given={toStripContent('You give', givenItems)}
      received={toStripContent('You get', receivedItems)}
    />
  );
}
