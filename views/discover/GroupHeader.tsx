// The title and progress at the top of a set, series or character.
import { View, XStack, YStack } from 'tamagui';
import { Badge } from '../../components/Badge';
import { NameHeading } from '../../components/NameHeading';
import { ProgressBar } from '../../components/ProgressBar';
import { GridSkeleton, Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePinColumnCount } from '../../hooks/usePinColumnCount';
import { selectOwnedCount } from '../../store/collection/totals';
import { useAppSelector } from '../../store/hooks';
import { formatNumber } from '../../utils/format';

interface GroupHeaderProps {
  group: { id: string; name: string; pinCount: number };
  /** The line above the title; a link where `onPressOverline` is given. */
  overline: string;
  onPressOverline?: () => void;
}

export function GroupHeader({ group, overline, onPressOverline }: GroupHeaderProps) {
  const ownedCount = useAppSelector((state) => selectOwnedCount(state, group.id));
  const missingCount = group.pinCount - ownedCount;
  const overlineText = (
    <Text
      variant="caption"
      weight="semibold"
      color={onPressOverline ? '$link' : '$textSecondary'}
      numberOfLines={1}
    >
      {overline}
    </Text>
  );
  return (
    <YStack paddingHorizontal="$lg" paddingBottom="$lg">
      {onPressOverline ? (
        <Touchable role="link" label={overline} hitSlop={{ top: 13, bottom: 13 }} onPress={onPressOverline}>
          {overlineText}
        </Touchable>
      ) : (
        overlineText
      )}
      <NameHeading name={group.name} />
      <XStack
        alignItems="center"
        justifyContent="space-between"
        flexWrap="wrap"
        columnGap="$sm"
        marginTop="$md"
        marginBottom="$sm"
      >
        <Text weight="semibold">
          {formatNumber(ownedCount)} of {formatNumber(group.pinCount)} owned
        </Text>
        {missingCount > 0 ? (
          <Text variant="caption" secondary>
            {formatNumber(missingCount)} missing
          </Text>
        ) : (
          <View>
            <Badge tone="success" icon="trophy" label="Complete" />
          </View>
        )}
      </XStack>
      <ProgressBar label={`${group.name} progress`} value={ownedCount} max={group.pinCount} />
    </YStack>
  );
}

export function GroupSkeleton() {
  const columnCount = usePinColumnCount();
  return (
    <>
      <Skeleton>
        <YStack gap="$md" paddingHorizontal="$lg" paddingBottom="$xl">
          <SkeletonLine width="40%" />
          <SkeletonBlock width="65%" height="$chip" />
          <SkeletonLine />
        </YStack>
      </Skeleton>
      <GridSkeleton columnCount={columnCount} />
    </>
  );
}
