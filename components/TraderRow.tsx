// A collector who has a pin for trade, with the button that messages them about it.
import type { Pin, Trader } from '../api/generated';
import { CONDITION_LABELS } from '../utils/collectionLabels';
import { getCountryName } from '../utils/countries';
import { joinDetails } from '../utils/format';
import { CollectorRow } from './CollectorRow';
import { MessageButton } from './MessageButton';

export function TraderRow({ trader: { collector, condition, quantity }, pin }: { trader: Trader; pin: Pin }) {
  return (
    <CollectorRow
      collector={collector}
      caption={joinDetails(
        CONDITION_LABELS[condition],
        quantity > 1 && `×${quantity}`,
        getCountryName(collector.country),
      )}
      trailing={<MessageButton collector={collector} card={{ type: 'pin', pin }} variant="selected" />}
    />
  );
}
