// Opens the cart, and shows how many listings it holds.
import { useNavigation } from '@react-navigation/native';
import { useGetMarketSummaryQuery } from '../../api/generated';
import { IconButton } from '../../components/IconButton';
import { useRequireAccount } from '../../hooks/useRequireAccount';

export function CartButton() {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const count = useGetMarketSummaryQuery().data?.cartItemCount;
  return (
    <IconButton
      icon="cart-outline"
      label="Cart"
      count={count}
      onPress={() => requireAccount(() => navigation.navigate('Cart'))}
    />
  );
}
