// The selected location under the map: its type, both notes, and Directions.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { XStack, YStack } from 'tamagui';
import type { TradingLocation } from '../../api/generated';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footer } from '../../components/Footer';
import { IconButton } from '../../components/IconButton';
import { LocationNotes } from '../../components/LocationNotes';
import { ReportButton } from '../../components/ReportButton';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { useBackButton } from '../../hooks/useBackButton';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentUser } from '../../store/session';
import type { Coordinate } from '../../utils/geography';
import { describeLocation } from './describeLocation';
import { DirectionsButton } from './DirectionsButton';

interface LocationDetailsProps {
  location: TradingLocation;
  origin: Coordinate | null;
  onClose: () => void;
}

export function LocationDetails({ location, origin, onClose }: LocationDetailsProps) {
  const navigation = useNavigation();
  const isModerator = useAppSelector(selectCurrentUser)?.role === 'moderator';
  useBackButton(useIsFocused(), onClose);
  return (
    <>
      <ScrollBody>
        <XStack alignItems="flex-start" gap="$md">
          <YStack flex={1}>
            <Text role="heading" variant="heading">
              {location.name}
            </Text>
            <Text variant="caption" secondary>
              {describeLocation(location, origin)}
            </Text>
          </YStack>
          <IconButton icon="close" label="Back to the list" onPress={onClose} />
        </XStack>
        <Card>
          <LocationNotes location={location} />
        </Card>
        {isModerator && (
          <Button
            label="Edit this spot"
            variant="link"
            onPress={() => navigation.navigate('LocationForm', { location })}
          />
        )}
        {location.status === 'approved' && !isModerator && (
          <ReportButton variant="link" targetType="location" targetId={location.id} />
        )}
      </ScrollBody>
      <Footer>
        <DirectionsButton location={location} />
      </Footer>
    </>
  );
}
