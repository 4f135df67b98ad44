// The best match: picture, score, value, my status, and the two ways to add it.
import { XStack, YStack } from 'tamagui';
import type { ScanMatch } from '../../api/generated';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PinImage } from '../../components/PinImage';
import { describePinStatus } from '../../components/PinStatusBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useOpenPin } from '../../hooks/useOpenPin';
import { usePinActions } from '../../hooks/usePinActions';
import { usePinStatus } from '../../hooks/usePinStatus';
import { formatCount, formatEstimate, joinDetails } from '../../utils/format';
import { formatEdition } from '../../utils/pinLabels';
import { describeScore, ScoreBadge } from './ScoreBadge';

export interface MatchProps {
  match: ScanMatch;
  onAdded?: () => void;
}

const NARROW_PICTURE_SIZE = 80;

export function LeadingMatchCard({ match: { pin, score }, onAdded }: MatchProps) {
  const status = usePinStatus(pin.id);
  const openPin = useOpenPin();
  const { openAddToCollection, openAddToWishlist } = usePinActions();
  const statusLabel = describePinStatus(status);
  const statusColor = status.ownedQuantity > 0 ? '$success' : '$warning';
  const isNarrowWindow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const value = pin.marketValue;
  return (
    <Card padding={14} gap={14}>
      <Touchable
        label={joinDetails(pin.name, describeScore(score), statusLabel)}
        flexDirection={isLargeText ? 'column' : 'row'}
        alignItems={isLargeText ? 'flex-start' : 'center'}
        gap={14}
        onPress={() => openPin(pin)}
      >
        <PinImage pin={pin} width={isNarrowWindow ? NARROW_PICTURE_SIZE : '$preview'} />
        <YStack flexShrink={1} gap="$xxs">
          <ScoreBadge score={score} />
          <Text variant="large" weight="bold" numberOfLines={3} marginTop="$xxs">
            {pin.name}
          </Text>
          <Text variant="caption" secondary numberOfLines={2}>
            {joinDetails(pin.set?.name, formatEdition(pin))}
          </Text>
          {value ? (
            <Text variant="caption" secondary>
              About{' '}
              <Text variant="caption" weight="bold">
                {formatEstimate(value.medianCents, value.currency)}
              </Text>
              {value.sampleCount > 0 && ` · ${formatCount(value.sampleCount, 'sale')}`}
            </Text>
          ) : (
            <Text variant="caption" secondary>
              No value data
            </Text>
          )}
          {statusLabel && (
            <XStack alignItems="center" gap="$xs">
              <Icon
                name={status.ownedQuantity > 0 ? 'checkmark-circle' : 'star'}
                size="tiny"
                color={statusColor}
              />
              <Text variant="caption" weight="semibold" color={statusColor}>
                {statusLabel}
              </Text>
            </XStack>
          )}
        </YStack>
      </Touchable>
      <XStack gap="$sm" flexWrap="wrap">
        <Button
          compact
          flexGrow={2}
          icon={isNarrowWindow ? undefined : 'add'}
          label="Add to collection"
          onPress={() => openAddToCollection(pin, { onAdded })}
        />
        <Button
          compact
          flexGrow={1}
          variant="secondary"
          icon={status.wishPriority ? 'star' : 'star-outline'}
          label="Wishlist"
          accessibilityLabel="Add to wishlist"
          onPress={() => openAddToWishlist(pin)}
        />
      </XStack>
    </Card>
  );
}
