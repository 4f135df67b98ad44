// One of the collector's own suggestions, with its outcome. A pin that is in the catalog is added with one tap.
import { useNavigation } from '@react-navigation/native';
import { XStack } from 'tamagui';
import type { Pin, PinSuggestion } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { useOpenPin } from '../../hooks/useOpenPin';
import { usePinActions } from '../../hooks/usePinActions';
import { usePinStatus } from '../../hooks/usePinStatus';
import { SuggestionRow } from './SuggestionRow';

function describeOutcome({ status, details, pin }: PinSuggestion): string {
  if (status === 'pending') return 'Waiting for a moderator';
  if (status === 'approved') return 'Added to the catalog';
  return details && pin ? 'Already in the catalog' : 'Not added';
}

function AddButton({ pin }: { pin: Pin }) {
  const { addOneCopy } = usePinActions();
  if (usePinStatus(pin.id).ownedQuantity > 0) {
    return (
      <XStack>
        <Badge tone="success" icon="checkmark" label="Owned" />
      </XStack>
    );
  }
  return (
    <Button
      compact
      variant="secondary"
      icon="add"
      label="Add"
      accessibilityLabel={`Add ${pin.name} to collection`}
      onPress={() => addOneCopy(pin)}
    />
  );
}

export function MySuggestionRow({ suggestion }: { suggestion: PinSuggestion }) {
  const navigation = useNavigation();
  const openPin = useOpenPin();
  const { pin, photoUrl } = suggestion;
  const openPhoto = () =>
    navigation.navigate('PhotoViewer', { title: 'Your photo', urls: [photoUrl], initialIndex: 0 });
  return (
    <XStack alignItems="center" gap="$sm">
      <SuggestionRow
        flex={1}
        suggestion={suggestion}
        caption={describeOutcome(suggestion)}
        trailing={null}
        onPress={pin ? () => openPin(pin) : openPhoto}
      />
      {pin && <AddButton pin={pin} />}
    </XStack>
  );
}
