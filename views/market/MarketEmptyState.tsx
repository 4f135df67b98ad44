// What a segment of the Market tab shows when it has no listings.
import { useNavigation } from '@react-navigation/native';
import type { MarketSegment } from '../../api/generated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useRequireAccount } from '../../hooks/useRequireAccount';

export function MarketEmptyState({ segment, query }: { segment: MarketSegment; query: string }) {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  if (query) {
    return (
      <EmptyState
        icon="search"
        pin="owl"
        title={`No listings for “${query}”`}
        message="Find it in the catalog and wish for it. It shows in My ISO matches once someone lists it."
      >
        <Button
          label="Search the catalog"
          variant="secondary"
          onPress={() => navigation.navigate('Search', { query })}
        />
      </EmptyState>
    );
  }
  if (segment === 'iso') {
    return (
      <EmptyState
        icon="star-outline"
        pin="owl"
        material="green"
        title="No matches yet"
        message="When someone lists a pin from your wishlist, it appears here, grails first."
      >
        <Button
          label="Find pins to wish for"
          variant="secondary"
          onPress={() => navigation.navigate('Search')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="pricetag-outline"
      pin="carousel"
      title={`Nothing for ${segment} yet`}
      message="Be the first to list a pin."
    >
      <Button
        label="List a pin"
        onPress={() => requireAccount(() => navigation.navigate('ChooseListingPin'))}
      />
    </EmptyState>
  );
}
