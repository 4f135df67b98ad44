// A location's trading hours and the pins that are traded there.
import { XStack, YStack } from 'tamagui';
import type { TradingLocation } from '../api/generated';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

function NoteRow({ icon, label, note }: { icon: IconName; label: string; note: string }) {
  return (
    <XStack alignItems="center" gap="$md">
      <Icon name={icon} color="$textSecondary" />
      <YStack flex={1}>
        <Text weight="semibold">{label}</Text>
        <Text variant="label" weight="regular" secondary>
          {note || 'Not known yet.'}
        </Text>
      </YStack>
    </XStack>
  );
}

export function LocationNotes({ location }: { location: TradingLocation }) {
  return (
    <YStack gap="$md">
      <NoteRow icon="time-outline" label="Trading hours" note={location.hoursNote} />
      <NoteRow icon="swap-horizontal" label="Pins traded" note={location.pinsNote} />
    </YStack>
  );
}
