// A heading within a screen, with an optional link on its right.
import { XStack } from 'tamagui';
import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
  /** Adds the screen padding, for use in a full-width parent. */
  isInset?: boolean;
}

export function SectionHeader({ title, action, isInset = false }: SectionHeaderProps) {
  return (
    <XStack alignItems="center" gap="$md" minHeight="$touch" paddingHorizontal={isInset ? '$lg' : 0}>
      <Text role="heading" variant="heading" flex={1} paddingVertical="$xs" numberOfLines={3}>
        {title}
      </Text>
      {action && <Button variant="link" accessibilityLabel={`${action.label}, ${title}`} {...action} />}
    </XStack>
  );
}
