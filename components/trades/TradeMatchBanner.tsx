// "You two could trade" on a profile. Draws nothing unless that collector has a pin that I wish for.
import { useNavigation } from '@react-navigation/native';
import { YStack } from 'tamagui';
import { ALWAYS_REFETCH } from '../../api/cache';
import { useListTradeMatchesQuery } from '../../api/generated';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { describeMatch } from '../../utils/tradeLabels';
import { useSkipForGuest } from '../AccountScreen';
import { TouchableCard } from '../Card';
import { Icon } from '../Icon';
import { PinStack } from '../PinStack';
import { Text } from '../Text';

const TITLE = 'You two could trade';

export function TradeMatchBanner({ collectorId }: { collectorId: string }) {
  const navigation = useNavigation();
  const match = useListTradeMatchesQuery({ collectorId }, { ...ALWAYS_REFETCH, ...useSkipForGuest() })
    .currentData?.items[0];
  const isStacked = useIsStackedLayout();
  if (!match) return null;
  const description = describeMatch(match);
  return (
    <TouchableCard
      label={`${TITLE}. ${description}`}
      flexDirection="row"
      alignItems="center"
      gap="$md"
      padding="$md"
      borderColor="$warningSurface"
      backgroundColor="$warningSurface"
      onPress={() => navigation.navigate('TradeOffer', { collectorId })}
    >
      <PinStack
        pins={[...match.partnerPins.previewPins, ...match.ownPins.previewPins]}
        slotCount={isStacked ? 1 : 2}
      />
      <YStack flex={1}>
        <Text weight="semibold" color="$warning">
          {TITLE}
        </Text>
        <Text variant="caption" color="$warning">
          {description}
        </Text>
      </YStack>
      <Icon name="chevron-forward" size="small" color="$warning" />
    </TouchableCard>
  );
}
