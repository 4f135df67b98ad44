// The reminder that identifying a pin does not authenticate it.
import { XStack } from 'tamagui';
import { Icon } from './Icon';
import { Text } from './Text';

export function AuthenticityNote() {
  return (
    <XStack gap="$sm">
      <Icon name="information-circle-outline" size="small" color="$textSecondary" />
      <Text variant="caption" secondary flex={1}>
        A match helps identify a pin. It doesn’t prove that a pin is authentic.
      </Text>
    </XStack>
  );
}
