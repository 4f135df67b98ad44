// The large title at the top of a screen's body, with one line under it.
import { YStack } from 'tamagui';
import { Text } from './Text';

export function PageTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <YStack gap="$xs">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {subtitle && <Text secondary>{subtitle}</Text>}
    </YStack>
  );
}
