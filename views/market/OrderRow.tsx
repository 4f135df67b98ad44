// One purchase or sale in the list of orders.
import { useNavigation } from '@react-navigation/native';
import { View, XStack, YStack } from 'tamagui';
import type { Order } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { TouchableCard } from '../../components/Card';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { useServices } from '../../hooks/useServices';
import { shortenName } from '../../utils/collectorLabels';
import { formatDay } from '../../utils/dates';
import { formatPrice, joinDetails, preventWrapping } from '../../utils/format';
import { getStatusBadge } from './orderLabels';

export function OrderRow({ order }: { order: Order }) {
  const navigation = useNavigation();
  const { now } = useServices();
  const [firstItem, ...otherItems] = order.items;
  const title = `${firstItem?.pinName}${otherItems.length > 0 ? ` and ${otherItems.length} more` : ''}`;
  const party =
    order.role === 'buyer'
      ? `From ${shortenName(order.seller.displayName)}`
      : `To ${shortenName(order.buyer.displayName)}`;
  const caption = joinDetails(party, preventWrapping(formatDay(order.createdAt, now())));
  const total = formatPrice(order.totalCents, order.currency);
  const badge = getStatusBadge(order);
  const isStacked = useIsStackedLayout();
  const outcome = (
    <>
      <Text weight="semibold">{total}</Text>
      <View>
        <Badge {...badge} />
      </View>
    </>
  );
  return (
    <TouchableCard
      label={[title, caption, total, badge.label].join(', ')}
      flexDirection="row"
      alignItems="center"
      gap="$md"
      padding="$md"
      marginBottom="$sm"
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
    >
      {firstItem && <Thumbnail url={firstItem.photoUrl} />}
      <YStack flex={1}>
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" secondary numberOfLines={2}>
          {caption}
        </Text>
        {isStacked && (
          <XStack
            alignItems="center"
            justifyContent="space-between"
            flexWrap="wrap"
            columnGap="$sm"
            marginTop="$xs"
          >
            {outcome}
          </XStack>
        )}
      </YStack>
      {!isStacked && (
        <YStack alignItems="flex-end" gap="$xs">
          {outcome}
        </YStack>
      )}
    </TouchableCard>
  );
}
