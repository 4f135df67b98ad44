// Three cards that lead to the lists of sets, series and characters.
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { XStack, YStack } from 'tamagui';
import { TouchableCard } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { ILLUSTRATIONS } from '../../constants/illustrations';
import { MAX_COMPACT_FONT_SCALE, SIZE } from '../../constants/theme';
import { GROUP_LABELS } from '../../hooks/useGroupPages';

const SHORTCUTS = [
  { kind: 'set', pin: 'swirl' },
  { kind: 'series', pin: 'rocket' },
  { kind: 'character', pin: 'fox' },
] as const;

export function BrowseShortcuts() {
  const navigation = useNavigation();
  return (
    <YStack paddingHorizontal="$lg" paddingBottom="$sm">
      <SectionHeader title="Browse" />
      <XStack gap="$sm">
        {SHORTCUTS.map(({ kind, pin }) => (
          <TouchableCard
            key={kind}
            label={`Browse ${GROUP_LABELS[kind].plural.toLowerCase()}`}
            flex={1}
            alignItems="center"
            gap="$xs"
            paddingHorizontal="$xs"
            paddingVertical="$md"
            onPress={() => navigation.navigate('Browse', { kind })}
          >
            <Image source={ILLUSTRATIONS[pin]} style={{ width: SIZE.touch, height: SIZE.touch }} />
            <Text
              variant="label"
              weight="semibold"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {GROUP_LABELS[kind].plural}
            </Text>
          </TouchableCard>
        ))}
      </XStack>
    </YStack>
  );
}
