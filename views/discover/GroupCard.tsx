// A set, series or character in a list, with how much of it the collector owns.
import { StackActions, useNavigation } from '@react-navigation/native';
import { View, YStack } from 'tamagui';
import { TouchableCard } from '../../components/Card';
import { PinStack } from '../../components/PinStack';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { GROUP_LABELS, type GroupKind, type PinGroup } from '../../hooks/useGroupPages';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { selectSetProgress } from '../../store/collection/setProgress';
import { selectOwnedCount } from '../../store/collection/totals';
import { useAppSelector } from '../../store/hooks';
import { formatCount, formatNumber, joinDetails } from '../../utils/format';

export function createOpenGroupAction(kind: GroupKind, id: string) {
  if (kind === 'set') return StackActions.push('SetDetail', { setId: id });
  if (kind === 'series') return StackActions.push('SeriesDetail', { seriesId: id });
  return StackActions.push('CharacterDetail', { characterId: id });
}

interface GroupCardProps {
  kind: GroupKind;
  group: PinGroup;
  /** Names the kind, for a list that mixes the three. */
  showsKind?: boolean;
  onOpen?: () => void;
}

export function GroupCard({ kind, group, showsKind = false, onOpen }: GroupCardProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isStacked = useIsNarrowWindow() || isLargeText || showsKind;
  const ownedCount = useAppSelector((state) => selectOwnedCount(state, group.id));
  const count =
    ownedCount > 0
      ? `${formatNumber(ownedCount)} of ${formatNumber(group.pinCount)}`
      : formatCount(group.pinCount, 'pin');
  const caption = joinDetails(showsKind && GROUP_LABELS[kind].singular, count);
  return (
    <TouchableCard
      label={`${group.name}, ${caption}`}
      flexDirection="row"
      alignItems="center"
      gap="$md"
      padding="$md"
      paddingRight="$lg"
      marginBottom="$sm"
      onPress={() => {
        onOpen?.();
        navigation.dispatch(createOpenGroupAction(kind, group.id));
      }}
    >
      <PinStack pins={group.previewPins} slotCount={isLargeText ? 2 : undefined} />
      <YStack flex={1} gap="$sm">
        <View
          {...(!isStacked && {
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'space-between',
            gap: '$sm',
          })}
        >
          <Text weight="semibold" numberOfLines={2} flexShrink={1}>
            {group.name}
          </Text>
          <Text variant="caption" secondary>
            {caption}
          </Text>
        </View>
        <ProgressBar label={`${group.name} progress`} value={ownedCount} max={group.pinCount} />
      </YStack>
    </TouchableCard>
  );
}

/** A set that the collector has started, drawn from the device's cache. */
export function CachedSetCard({ setId }: { setId: string }) {
  const progress = useAppSelector((state) => selectSetProgress(state, setId));
  return progress ? (
    <GroupCard kind="set" group={{ ...progress.set, previewPins: progress.ownedPins }} />
  ) : null;
}
