// The wishlist, grouped by priority. Each row changes its priority in place.
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { XStack } from 'tamagui';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { NoFilterMatchState } from '../../components/NoFilterMatchState';
import { PRIORITY_ICONS } from '../../components/collection/WishlistForm';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PinImage } from '../../components/PinImage';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePinActions } from '../../hooks/usePinActions';
import { usePinList } from '../../hooks/usePinList';
import { usePinStatus } from '../../hooks/usePinStatus';
import { selectCachedPin } from '../../store/collection/selectors';
import { selectCollectionTotals } from '../../store/collection/totals';
import { useAppSelector } from '../../store/hooks';
import { PRIORITY_LABELS } from '../../utils/collectionLabels';
import { formatEstimate, joinDetails } from '../../utils/format';
import { formatPinCaption } from '../../utils/pinLabels';
import { BrowseCatalogButton } from './emptyStates';
import { FilterBar, NO_FILTERS, useCollectionSort } from './FilterBar';
import { SectionedPinList } from './SectionedPinList';
import { useCollectionRefresh } from './useCollectionRefresh';

const WishRow = memo(function WishRow({ pinId }: { pinId: string }) {
  const navigation = useNavigation();
  const { openAddToWishlist, openPinMenu } = usePinActions();
  const pin = useAppSelector((state) => selectCachedPin(state, pinId));
  const { ownedQuantity, wishPriority } = usePinStatus(pinId);
  const isLargeText = useIsLargeText();
  if (!pin || !wishPriority) return null;

  const value =
    pin.marketValue && `About ${formatEstimate(pin.marketValue.medianCents, pin.marketValue.currency)}`;
  const priorityProps = {
    label: PRIORITY_LABELS[wishPriority],
    accessibilityHint: `Changes the priority of ${pin.name}`,
    onPress: () => openAddToWishlist(pin),
  };
  return (
    <XStack alignItems="center" gap="$sm">
      <ListRow
        flex={1}
        paddingVertical={6}
        label={pin.name}
        caption={joinDetails(ownedQuantity > 0 ? `You own ${ownedQuantity}` : value, formatPinCaption(pin))}
        leading={<PinImage pin={pin} width="$thumbnail" />}
        trailing={null}
        onPress={() => navigation.navigate('PinDetail', { pinId })}
        onLongPress={() => openPinMenu(pin)}
      />
      {isLargeText ? (
        <IconButton icon={PRIORITY_ICONS[wishPriority]} {...priorityProps} />
      ) : (
        <Chip opensSheet {...priorityProps} />
      )}
    </XStack>
  );
});

export function WishlistSegment() {
  const [filters, setFilters] = useState(NO_FILTERS);
  const sort = useCollectionSort();
  const hasWishes = useAppSelector((state) => selectCollectionTotals(state).wishCount > 0);
  const sections = [
    { title: 'Grails', icon: PRIORITY_ICONS.grail, pinIds: usePinList({ scope: 'grail', sort, filters }) },
    {
      title: 'High priority',
      icon: PRIORITY_ICONS.high,
      pinIds: usePinList({ scope: 'high', sort, filters }),
    },
    { title: 'Normal', icon: PRIORITY_ICONS.normal, pinIds: usePinList({ scope: 'normal', sort, filters }) },
  ];
  return (
    <SectionedPinList
      sections={sections}
      renderPin={(pinId) => <WishRow pinId={pinId} />}
      onRefresh={useCollectionRefresh()}
      header={hasWishes && <FilterBar scope="wished" filters={filters} onChange={setFilters} />}
      empty={
        hasWishes ? (
          <NoFilterMatchState onClear={() => setFilters(NO_FILTERS)} />
        ) : (
          <EmptyState
            icon="star-outline"
            pin="castle"
            material="plum"
            title="What are you hunting for?"
            message="Wish for a pin and it stays at hand here, even with no signal."
          >
            <BrowseCatalogButton />
          </EmptyState>
        )
      }
    />
  );
}
