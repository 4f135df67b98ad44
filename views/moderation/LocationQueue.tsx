// The trading spots that collectors have suggested.
import { useNavigation } from '@react-navigation/native';
import { XStack, YStack } from 'tamagui';
import { useReviewLocationMutation, type TradingLocation } from '../../api/generated';
import { usePendingLocationPagesInfiniteQuery } from '../../api/moderationPages';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { LocationNotes } from '../../components/LocationNotes';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRequestToast } from '../../hooks/useRequestToast';
import { LOCATION_TYPES } from '../../utils/locationLabels';
import { EmptyQueueState } from './EmptyQueueState';

function PendingLocationCard({ location }: { location: TradingLocation }) {
  const navigation = useNavigation();
  const [reviewLocation] = useReviewLocationMutation();
  const reportRequest = useRequestToast();
  const confirmation = useDisclosure();
  const { id, name, type, lat, lng } = location;

  function submitReview(isApproved: boolean) {
    void reportRequest(reviewLocation({ locationId: id, locationReview: { isApproved } }), {
      message: isApproved ? 'Spot approved' : 'Spot rejected',
    });
  }

  return (
    <Card role="group" aria-label={name} gap="$md" marginBottom="$md">
      <YStack gap="$xs">
        <Badge tone="selected" icon={LOCATION_TYPES[type].icon} label={LOCATION_TYPES[type].label} />
        <Text role="heading" variant="large" weight="semibold">
          {name}
        </Text>
      </YStack>
      <LocationNotes location={location} />
      <ListRow
        label="See on the map, or edit"
        caption={`${lat.toFixed(4)}, ${lng.toFixed(4)}`}
        icon="map-outline"
        paddingVertical={0}
        minHeight="$touch"
        onPress={() => navigation.navigate('LocationForm', { location })}
      />
      <XStack gap="$sm">
        <Button compact flex={1} variant="outline" label="Reject" onPress={confirmation.open} />
        <Button compact flex={1} label="Approve" onPress={() => submitReview(true)} />
      </XStack>
      <ConfirmSheet
        {...confirmation.sheetProps}
        title="Reject this spot?"
        message="It stays off the map. This can’t be undone."
        confirmLabel="Reject spot"
        onConfirm={() => submitReview(false)}
      />
    </Card>
  );
}

export function LocationQueue() {
  return (
    <PagedList
      query={usePendingLocationPagesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })}
      empty={<EmptyQueueState message="No suggested spots are waiting." />}
      renderItem={(location) => <PendingLocationCard location={location} />}
    />
  );
}
