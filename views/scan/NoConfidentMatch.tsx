// What to try when no pin scores high enough: a better photo, or the catalog search.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

const PHOTO_TIPS = [
  { icon: 'scan-outline', text: 'Fill the frame with one pin, face up' },
  { icon: 'sunny-outline', text: 'Use soft, even light and tilt away glare' },
  { icon: 'layers-outline', text: 'Lay it on a plain surface, out of its bag' },
] as const;

/** `children` are further buttons. */
export function NoConfidentMatch({ children }: { children?: ReactNode }) {
  const navigation = useNavigation();
  return (
    <YStack gap="$sm">
      <Card gap="$md" marginBottom="$xs">
        <Text weight="semibold">For a better match</Text>
        {PHOTO_TIPS.map(({ icon, text }) => (
          <XStack key={text} alignItems="center" gap="$md">
            <Icon name={icon} color="$link" />
            <Text variant="label" weight="regular" flex={1}>
              {text}
            </Text>
          </XStack>
        ))}
      </Card>
      <Button label="Search the catalog" icon="search" onPress={() => navigation.navigate('Search')} />
      {children}
    </YStack>
  );
}
