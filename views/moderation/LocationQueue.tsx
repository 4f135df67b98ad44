// The trading spots that collectors have suggested.
import { useNavigation } from '@react-navigation/native';
import { XStack } from 'tamagui';
import { useReviewLocationMutation, type TradingLocation } from '../../api/generated';
import { usePendingLocationPagesInfiniteQuery } from '../../api/moderationPages';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { useRequestToast } from '../../hooks/useRequestToast';
import { joinDetails } from '../../utils/format';
import { LOCATION_TYPES } from '../../utils/locationLabels';
import { EmptyQueueState } from './EmptyQueueState';

function PendingLocationCard({ location }: { location: TradingLocation }) {
  const navigation = useNavigation();
  const [reviewLocation] = useReviewLocationMutation();
  const reportRequest = useRequestToast();
  const { id, name, type, lat, lng, hoursNote, pinsNote } = location;

  function submitReview(isApproved: boolean) {
    void reportRequest(reviewLocation({ locationId: id, locationReview: { isApproved } }), {
      message: isApproved ? 'Spot approved' : 'Spot rejected',
    });
  }

  return (
    <Card role="group" aria-label={name} paddingTop="$sm" gap="$xs" marginBottom="$md">
      <ListRow
        icon={`${LOCATION_TYPES[type].icon}-outline`}
        label={name}
        caption={joinDetails(LOCATION_TYPES[type].label, `${lat.toFixed(4)}, ${lng.toFixed(4)}`)}
        value="Edit"
        onPress={() => navigation.navigate('LocationForm', { location })}
      />
      {hoursNote !== '' && (
        <Text variant="label" weight="regular">
          Hours: {hoursNote}
        </Text>
      )}
      {pinsNote !== '' && (
        <Text variant="label" weight="regular">
          Pins: {pinsNote}
        </Text>
      )}
      <XStack gap="$sm" marginTop="$sm">
        <Button compact flex={1} variant="outline" label="Reject" onPress={() => submitReview(false)} />
        <Button compact flex={1} label="Approve" onPress={() => submitReview(true)} />
      </XStack>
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
