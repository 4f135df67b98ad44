// Sums up my shipping fees, and opens them.
import { useNavigation } from '@react-navigation/native';
import type { SellerSettings } from '../../api/generated';
import { ListRow } from '../../components/ListRow';
import { formatPrice } from '../../utils/format';

function describeFees({ shipping, currency }: SellerSettings): string {
  if (!shipping) return 'Set them once, before your first sale';
  const formatFee = (cents: number) => (cents === 0 ? 'Free' : formatPrice(cents, currency));
  const abroad =
    shipping.internationalCents === null ? 'Not abroad' : `${formatFee(shipping.internationalCents)} abroad`;
  return `${formatFee(shipping.domesticCents)} at home · ${abroad}`;
}

export function ShippingRow({ settings }: { settings: SellerSettings | undefined }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="cube-outline"
      label="Shipping fees"
      caption={settings && describeFees(settings)}
      onPress={() => navigation.navigate('ShippingSettings')}
    />
  );
}
