// One of the other matches, which can be opened, wished for or added.
import { XStack, YStack } from 'tamagui';
import { IconButton } from '../../components/IconButton';
import { PinImage } from '../../components/PinImage';
import { describePinStatus } from '../../components/PinStatusBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenPin } from '../../hooks/useOpenPin';
import { usePinActions } from '../../hooks/usePinActions';
import { usePinStatus } from '../../hooks/usePinStatus';
import { formatEstimate, joinDetails } from '../../utils/format';
import type { MatchProps } from './LeadingMatchCard';
import { describeScore, ScoreBadge } from './ScoreBadge';

export function MatchRow({ match: { pin, score }, onAdded }: MatchProps) {
  const status = usePinStatus(pin.id);
  const openPin = useOpenPin();
  const { openAddToCollection, openAddToWishlist } = usePinActions();
  const details = joinDetails(
    pin.marketValue && formatEstimate(pin.marketValue.medianCents, pin.marketValue.currency),
    describePinStatus(status),
  );
  return (
    <XStack alignItems="center" gap="$sm" paddingVertical="$xs">
      <Touchable
        label={joinDetails(pin.name, describeScore(score), details)}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap={10}
        onPress={() => openPin(pin)}
      >
        <PinImage pin={pin} width="$thumbnail" borderRadius="$field" />
        <YStack flex={1} gap="$xxs">
          <Text weight="semibold" numberOfLines={2}>
            {pin.name}
          </Text>
          <XStack alignItems="center" flexWrap="wrap" columnGap={6}>
            <ScoreBadge score={score} />
            <Text variant="caption" secondary>
              {details}
            </Text>
          </XStack>
        </YStack>
      </Touchable>
      <IconButton
        icon={status.wishPriority ? 'star' : 'star-outline'}
        variant={status.wishPriority ? 'selected' : 'outline'}
        label={`Add ${pin.name} to wishlist`}
        onPress={() => openAddToWishlist(pin)}
      />
      <IconButton
        icon="add"
        label={`Add ${pin.name} to collection`}
        onPress={() => openAddToCollection(pin, { onAdded })}
      />
    </XStack>
  );
}
