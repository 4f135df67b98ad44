// The last look at an offer, in a sheet: quantities, how the pins change hands, and Send.
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';
import { ChoiceChips } from '../../components/ChoiceChips';
import { IconButton } from '../../components/IconButton';
import { SheetContent } from '../../components/SheetContent';
import { Text } from '../../components/Text';
import { formatSideLabel } from '../../components/trades/TradeTerms';
import { listChoices } from '../../utils/collectionLabels';
import { getUnitsKey, TRADE_METHOD_LABELS, type TradeUnits } from '../../utils/tradeLabels';
import { setDraftQuantity, type DraftSide, type OfferDraft } from './offerDraft';
import { SIDE_NAMES, TradeItemRow } from './TradeItemRow';

interface OfferReviewProps {
  partnerName: string;
  draft: OfferDraft;
  onChange: (draft: OfferDraft) => void;
  getAvailableQuantity: (side: DraftSide, units: TradeUnits) => number;
  footer: ReactNode;
}

export function OfferReview({
  partnerName,
  draft,
  onChange,
  getAvailableQuantity,
  footer,
}: OfferReviewProps) {
  function renderItem(side: DraftSide, item: TradeUnits) {
    const { pin, quantity } = item;
    const availableQuantity = getAvailableQuantity(side, item);
    return (
      <TradeItemRow key={getUnitsKey(item)} item={item}>
        <XStack gap="$xs">
          <IconButton
            icon={quantity > 1 ? 'remove' : 'close'}
            label={quantity > 1 ? `One fewer ${pin.name}` : `Remove ${pin.name}`}
            onPress={() => onChange(setDraftQuantity(draft, side, item, quantity - 1))}
          />
          {availableQuantity > 1 && (
            <IconButton
              icon="add"
              label={`One more ${pin.name}`}
              disabled={quantity >= availableQuantity}
              onPress={() => onChange(setDraftQuantity(draft, side, item, quantity + 1))}
            />
          )}
        </XStack>
      </TradeItemRow>
    );
  }

  return (
    <SheetContent title="Your offer" subtitle={`${partnerName} has 7 days to answer.`} footer={footer}>
      {SIDE_NAMES.map(([side, name]) => (
        <YStack key={side} gap="$sm">
          <Text weight="semibold">{formatSideLabel(name, draft[side])}</Text>
          {draft[side].map((item) => renderItem(side, item))}
          {draft[side].length === 0 && <Text secondary>Go back and pick at least one pin.</Text>}
        </YStack>
      ))}
      <ChoiceChips
        label="How will you swap?"
        choices={listChoices(TRADE_METHOD_LABELS)}
        value={draft.method}
        onChange={(method) => onChange({ ...draft, method })}
      />
    </SheetContent>
  );
}
