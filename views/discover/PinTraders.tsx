// The first few collectors who have a pin for trade. Draws nothing where nobody does.
import { useNavigation } from '@react-navigation/native';
import { useListTradersQuery, type Pin } from '../../api/generated';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { TraderRow } from '../../components/TraderRow';

const SHOWN_TRADER_COUNT = 3;

export function PinTraders({ pin }: { pin: Pin }) {
  const navigation = useNavigation();
  const page = useListTradersQuery({ pinId: pin.id, limit: SHOWN_TRADER_COUNT }).currentData;
  if (!page?.items.length) return null;
  return (
    <RowGroup title="Who has it for trade">
      {page.items.map((trader) => (
        <TraderRow key={trader.id} trader={trader} pin={pin} />
      ))}
      {page.nextCursor && (
        <ListRow label="See everyone" onPress={() => navigation.navigate('PinTraders', { pin })} />
      )}
    </RowGroup>
  );
}
