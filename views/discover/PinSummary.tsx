// A pin's name and the line of its most asked-for facts.
import { useNavigation } from '@react-navigation/native';
import { XStack, YStack } from 'tamagui';
import type { Pin } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { NameHeading } from '../../components/NameHeading';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { formatReleaseDate, isComingSoon } from '../../utils/dates';
import { formatEdition } from '../../utils/pinLabels';
import { createOpenGroupAction } from './GroupCard';

/** A longer id is an operator's key, which no collector quotes. PinFacts still lists it. */
const MAX_QUOTED_ID_LENGTH = 12;

export function PinSummary({ pin }: { pin: Pin }) {
  const navigation = useNavigation();
  const { now } = useServices();
  const { set, releaseDate, externalId } = pin;
  const edition = formatEdition(pin);
  const facts = [
    releaseDate && formatReleaseDate(releaseDate),
    set && (
      <Text
        key="set"
        role="link"
        variant="caption"
        weight="semibold"
        color="$link"
        onPress={() => navigation.dispatch(createOpenGroupAction('set', set.id))}
      >
        {set.name}
      </Text>
    ),
    externalId && externalId.length <= MAX_QUOTED_ID_LENGTH && `No.\u00a0${externalId}`,
  ].filter(Boolean);
  return (
    <YStack gap={6}>
      <NameHeading name={pin.name} variant="subtitle" />
      <XStack alignItems="center" flexWrap="wrap" gap={6}>
        {isComingSoon(releaseDate, now()) && <Badge tone="selected" label="Coming soon" />}
        {edition && <Badge tone={pin.editionType === 'open' ? 'muted' : 'warning'} label={edition} />}
        <Text variant="caption" secondary flexShrink={1}>
          {facts.flatMap((fact, index) => (index === 0 ? [fact] : [' · ', fact]))}
        </Text>
      </XStack>
    </YStack>
  );
}
