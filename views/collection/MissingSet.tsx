// One set in Missing: its progress, the pins that it lacks, and "Add missing to wishlist".
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View, XStack, YStack } from 'tamagui';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../constants/theme';
import { usePinActions } from '../../hooks/usePinActions';
import { usePinColumnCount } from '../../hooks/usePinColumnCount';
import { selectPinStatus } from '../../store/collection/selectors';
import { selectSetProgress } from '../../store/collection/setProgress';
import { useAppSelector } from '../../store/hooks';
import { formatCount, formatNumber } from '../../utils/format';
import { CollectionTile } from './CollectionTile';

/** A set is one cell of the list, so a very large one shows its first pins and leads to its own screen. */
const MAX_TILE_COUNT = 12;

export const MissingSet = memo(function MissingSet({ setId }: { setId: string }) {
  const navigation = useNavigation();
  const { addPinsToWishlist } = usePinActions();
  const columnCount = usePinColumnCount();
  const progress = useAppSelector((state) => selectSetProgress(state, setId));
  const isEveryWished = useAppSelector((state) =>
    progress?.missingPins.every((pin) => selectPinStatus(state, pin.id).wishPriority),
  );
  if (!progress) return null;

  const { set, ownedPins, missingPins } = progress;
  const countText = `${formatNumber(ownedPins.length)} of ${formatNumber(set.pinCount)}`;
  const unlistedCount = set.pinCount - progress.pins.length;
  const openSet = () => navigation.navigate('SetDetail', { setId });
  return (
    <YStack paddingBottom="$xl" gap="$sm">
      <Touchable
        label={`${set.name}, ${countText} owned`}
        onPress={openSet}
        minHeight="$touch"
        gap="$sm"
        paddingBottom="$xs"
      >
        <XStack alignItems="center" gap="$xs">
          <Text variant="large" weight="bold" flex={1} numberOfLines={2}>
            {set.name}
          </Text>
          <Text variant="caption" secondary>
            {countText}
          </Text>
          <Icon name="chevron-forward" size="small" color="$textSecondary" />
        </XStack>
        <ProgressBar label={set.name} value={ownedPins.length} max={set.pinCount} />
      </Touchable>
      <XStack flexWrap="wrap" marginHorizontal={-SPACE.xs} marginBottom={-SPACE.sm}>
        {missingPins.slice(0, MAX_TILE_COUNT).map((pin) => (
          <View key={pin.id} width={`${100 / columnCount}%`} paddingHorizontal="$xs">
            <CollectionTile pinId={pin.id} captionKind="status" isMissing />
          </View>
        ))}
      </XStack>
      {missingPins.length > MAX_TILE_COUNT && (
        <Button
          label={`See all ${formatNumber(missingPins.length)} missing`}
          variant="link"
          onPress={openSet}
        />
      )}
      {unlistedCount > 0 && (
        <Text variant="caption" secondary>
          {formatCount(unlistedCount, 'more pin of this set isn’t', 'more pins of this set aren’t')} listed
          yet.
        </Text>
      )}
      {missingPins.length > 0 && (
        <Button
          compact
          variant={isEveryWished ? 'outline' : 'secondary'}
          icon={isEveryWished ? 'checkmark' : 'star-outline'}
          label={isEveryWished ? 'All on your wishlist' : 'Add missing to wishlist'}
          disabled={isEveryWished}
          onPress={() => addPinsToWishlist(missingPins)}
        />
      )}
    </YStack>
  );
});
