// One purchase or sale in the list of orders.
import { useNavigation } from '@react-navigation/native';
import { View, YStack } from 'tamagui';
import type { Order } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { TouchableCard } from '../../components/Card';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { useServices } from '../../hooks/useServices';
import { formatDay } from '../../utils/dates';
import { formatPrice, joinDetails } from '../../utils/format';
import { getStatusBadge } from './orderLabels';

const NO_BREAK_SPACE = '\u00A0';

export function OrderRow({ order }: { order: Order }) {
  const navigation = useNavigation();
  const { now } = useServices();
  const [firstItem, ...otherItems] = order.items;
  const title = `${firstItem?.pinName}${otherItems.length > 0 ? ` and ${otherItems.length} more` : ''}`;
  const party = order.role === 'buyer' ? `From ${order.seller.displayName}` : `To ${order.buyer.displayName}`;
  const caption = joinDetails(party, formatDay(order.createdAt, now()).replace(/ /g, NO_BREAK_SPACE));
  const total = formatPrice(order.totalCents, order.currency);
  const badge = getStatusBadge(order);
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
      </YStack>
      <YStack alignItems="flex-end" gap="$xs">
        <Text weight="semibold">{total}</Text>
        <View>
          <Badge {...badge} />
        </View>
      </YStack>
    </TouchableCard>
  );
}
