// One side's pins for trade, wished-for ones first. A tap adds a pin to the offer or takes it out.
import { useNavigation } from '@react-navigation/native';
import type { TradablePin } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList, type PagedQuery } from '../../components/PagedList';
import { PinTile } from '../../components/PinTile';
import { Text } from '../../components/Text';
import { usePinColumnCount } from '../../hooks/usePinColumnCount';
import { CONDITION_LABELS } from '../../utils/collectionLabels';
import { formatEstimate, joinDetails } from '../../utils/format';
import type { TradeUnits } from '../../utils/tradeLabels';
import { findDraftItem } from './offerDraft';

interface TradablePinGridProps {
  query: PagedQuery<TradablePin>;
  isOwn: boolean;
  isSearching: boolean;
  partnerName: string;
  selectedItems: TradeUnits[];
  onToggle: (units: TradeUnits) => void;
}

function NoPinsState({ isOwn, partnerName }: Pick<TradablePinGridProps, 'isOwn' | 'partnerName'>) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="swap-horizontal"
      title={isOwn ? 'You have nothing for trade' : 'Nothing for trade'}
      message={
        isOwn
          ? 'Mark a spare pin for trade, and it shows up here.'
          : `${partnerName} has no pins for trade right now.`
      }
    >
      {isOwn && (
        <Button
          label="Go to my collection"
          onPress={() => navigation.navigate('Tabs', { screen: 'Collection' }, { pop: true })}
        />
      )}
    </EmptyState>
  );
}

export function TradablePinGrid({
  query,
  isSearching,
  selectedItems,
  onToggle,
  ...owner
}: TradablePinGridProps) {
  function renderTile(item: TradablePin) {
    const { pin, condition, priority } = item;
    const isSelected = findDraftItem(selectedItems, item) !== undefined;
    const wishLabel = priority === 'grail' ? 'Grail' : 'Wanted';
    const value = pin.marketValue && formatEstimate(pin.marketValue.medianCents, pin.marketValue.currency);
    return (
      <PinTile
        role="checkbox"
        pin={pin}
        caption={joinDetails(CONDITION_LABELS[condition], value)}
        statusLabel={priority ? wishLabel : undefined}
        isSelected={isSelected}
        topLeft={priority && <Badge tone="warning" icon="star" label={isSelected ? undefined : wishLabel} />}
        topRight={isSelected && <Badge tone="selected" icon="checkmark" />}
        onPress={() => onToggle(item)}
      />
    );
  }

  return (
    <PagedList
      query={query}
      numColumns={usePinColumnCount()}
      extraData={selectedItems}
      renderItem={renderTile}
      empty={
        isSearching ? (
          <Text secondary centered padding="$xl">
            No pin for trade has that name.
          </Text>
        ) : (
          <NoPinsState {...owner} />
        )
      }
    />
  );
}
