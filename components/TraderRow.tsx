// A collector who has a pin for trade, with the button that messages them about it.
import type { Pin, Trader } from '../api/generated';
import { useStartConversation } from '../hooks/useStartConversation';
import { CONDITION_LABELS } from '../utils/collectionLabels';
import { getCountryName } from '../utils/countries';
import { joinDetails } from '../utils/format';
import { CollectorRow } from './CollectorRow';
import { IconButton } from './IconButton';

export function TraderRow({ trader: { collector, condition, quantity }, pin }: { trader: Trader; pin: Pin }) {
  const { startConversation, isStarting } = useStartConversation();
  return (
    <CollectorRow
      collector={collector}
      caption={joinDetails(
        CONDITION_LABELS[condition],
        quantity > 1 && `×${quantity}`,
        getCountryName(collector.country),
      )}
      trailing={
        <IconButton
          icon="chatbubble-outline"
          label={`Message ${collector.displayName}`}
          variant="selected"
          disabled={isStarting}
          onPress={() => startConversation(collector.id, { type: 'pin', pin })}
        />
      }
    />
  );
}
