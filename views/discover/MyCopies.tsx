// The copies of a pin that the collector owns, one row per condition, with their notes.
import { View } from 'tamagui';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { usePinActions } from '../../hooks/usePinActions';
import { selectOwnedRows } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';
import { CONDITION_LABELS } from '../../utils/collectionLabels';
import { formatCount, joinDetails } from '../../utils/format';

export function MyCopies({ pinId }: { pinId: string }) {
  const rows = useAppSelector((state) => selectOwnedRows(state, pinId));
  const { openEditCopy } = usePinActions();
  if (rows.length === 0) return null;
  return (
    <RowGroup title="In your collection">
      {rows.map((row) => (
        <ListRow
          key={row.condition}
          leading={
            <View>
              <Badge tone="success" icon="checkmark" />
            </View>
          }
          label={joinDetails(formatCount(row.quantity, 'copy', 'copies'), CONDITION_LABELS[row.condition])}
          caption={row.note ?? undefined}
          value={row.tradeQuantity > 0 ? `${row.tradeQuantity} for trade` : undefined}
          accessibilityHint="Edits the quantity, condition and note"
          onPress={() => openEditCopy(row)}
        />
      ))}
    </RowGroup>
  );
}
