// Every catalog field of a pin. Its set, series and characters link to their screens.
import { useNavigation } from '@react-navigation/native';
import { XStack } from 'tamagui';
import type { NamedReference, Pin } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { GROUP_LABELS, type GroupKind } from '../../hooks/useGroupPages';
import { formatReleaseDate } from '../../utils/dates';
import { formatNumber } from '../../utils/format';
import { EDITION_LABELS } from '../../utils/pinLabels';
import { createOpenGroupAction } from './GroupCard';

function Fact({ label, value, isLink = false }: { label: string; value: string; isLink?: boolean }) {
  return (
    <XStack alignItems="center" gap="$xs" minHeight="$touch" paddingVertical="$sm">
      <Text variant="label" weight="regular" secondary marginRight="$md">
        {label}
      </Text>
      <Text
        variant="label"
        weight={isLink ? 'semibold' : 'medium'}
        color={isLink ? '$link' : '$text'}
        flex={1}
        textAlign="right"
      >
        {value}
      </Text>
      {isLink && <Icon name="chevron-forward" size="small" color="$link" />}
    </XStack>
  );
}

function GroupFact({ kind, group }: { kind: GroupKind; group: NamedReference }) {
  const navigation = useNavigation();
  const label = GROUP_LABELS[kind].singular;
  return (
    <Touchable
      role="link"
      label={`${label}, ${group.name}`}
      onPress={() => navigation.dispatch(createOpenGroupAction(kind, group.id))}
    >
      <Fact label={label} value={group.name} isLink />
    </Touchable>
  );
}

export function PinFacts({ pin }: { pin: Pin }) {
  return (
    <RowGroup>
      {pin.set && <GroupFact kind="set" group={pin.set} />}
      {pin.series && <GroupFact kind="series" group={pin.series} />}
      {pin.characters.map((character) => (
        <GroupFact key={character.id} kind="character" group={character} />
      ))}
      <Fact label="Release date" value={pin.releaseDate ? formatReleaseDate(pin.releaseDate) : 'Unknown'} />
      <Fact label="Edition" value={EDITION_LABELS[pin.editionType]} />
      {pin.editionSize !== null && <Fact label="Edition size" value={formatNumber(pin.editionSize)} />}
      {pin.origin && <Fact label="Sold at" value={pin.origin} />}
      {pin.externalId && <Fact label="Catalog number" value={pin.externalId} />}
    </RowGroup>
  );
}
