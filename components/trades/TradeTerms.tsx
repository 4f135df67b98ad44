// What I give beside what I get, each with its market value.
import { XStack } from 'tamagui';
import { joinDetails } from '../../utils/format';
import { formatTradeValue, listPinNames, type TradeSides, type TradeUnits } from '../../utils/tradeLabels';
import { PinStrip, SwapMark } from './PinStrip';

export const formatSideLabel = (name: string, items: TradeUnits[]) =>
  joinDetails(name, formatTradeValue(items));

/** The same in words, for screen readers. */
export function describeTerms({ givenItems, receivedItems }: TradeSides): string {
  return `${formatSideLabel('You give', givenItems)}: ${listPinNames(givenItems)}. ${formatSideLabel('You get', receivedItems)}: ${listPinNames(receivedItems)}`;
}

export function TradeTerms({ givenItems, receivedItems }: TradeSides) {
  return (
    <XStack gap="$sm">
      <PinStrip label={formatSideLabel('You give', givenItems)} items={givenItems} />
      <SwapMark />
      <PinStrip label={formatSideLabel('You get', receivedItems)} items={receivedItems} />
    </XStack>
  );
}
