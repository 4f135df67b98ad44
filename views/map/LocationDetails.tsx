// The selected location under the map: its type, both notes, and Directions.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { XStack, YStack } from 'tamagui';
import type { TradingLocation } from '../../api/generated';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ReportButton } from '../../components/ReportButton';
import { RowGroup } from '../../components/RowGroup';
import { ScrollBody } from '../../components/ScrollBody';
import { SheetHeader } from '../../components/SheetContent';
import { Text } from '../../components/Text';
import { useBackButton } from '../../hooks/useBackButton';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentUser } from '../../store/session';
import type { Coordinate } from '../../utils/geography';
import { describeLocation } from './describeLocation';
import { DirectionsButton } from './DirectionsButton';

function NoteRow({ icon, label, note }: { icon: IconName; label: string; note: string }) {
  return (
    <XStack gap="$md" paddingVertical="$md">
      <Icon name={icon} color="$textSecondary" />
      <YStack flex={1}>
        <Text weight="semibold">{label}</Text>
        <Text variant="label" weight="regular" secondary>
          {note || 'Not known yet. Ask at the location.'}
        </Text>
      </YStack>
    </XStack>
  );
}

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
      <SheetHeader
        title={location.name}
        subtitle={describeLocation(location, origin)}
        trailing={<IconButton icon="close" label="Back to the list" onPress={onClose} />}
      />
      <ScrollBody>
        <RowGroup>
          <NoteRow icon="time-outline" label="Trading hours" note={location.hoursNote} />
          <NoteRow icon="swap-horizontal" label="Pins traded" note={location.pinsNote} />
        </RowGroup>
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
