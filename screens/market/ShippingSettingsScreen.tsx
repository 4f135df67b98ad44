// My shipping fees.
import { useGetSellerSettingsQuery } from '../../api/generated';
import { QueryView } from '../../components/QueryView';
import { RowsSkeleton } from '../../components/Skeleton';
import { AccountScreen, useSkipForGuest } from '../../components/AccountScreen';
import { ShippingForm } from '../../views/market/ShippingForm';

export function ShippingSettingsScreen() {
  const query = useGetSellerSettingsQuery(undefined, useSkipForGuest());
  return (
    <AccountScreen title="Shipping fees">
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={3} />}>
        {(settings) => <ShippingForm settings={settings} />}
      </QueryView>
    </AccountScreen>
  );
}
