// The five segments of the Collection tab, with their counts.
import { Segments } from '../../components/Segments';
import { selectBoards } from '../../store/collection/selectors';
import { selectSetOverview } from '../../store/collection/setProgress';
import { selectCollectionTotals } from '../../store/collection/totals';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences, type CollectionSegment } from '../../store/preferences';

export function CollectionSegments({ value }: { value: CollectionSegment }) {
  const dispatch = useAppDispatch();
  const { pinCount, wishCount, tradePinCount } = useAppSelector(selectCollectionTotals);
  const boardCount = useAppSelector((state) => selectBoards(state).length);
  const missingPinCount = useAppSelector((state) => selectSetOverview(state).missingPinCount);
  return (
    <Segments<CollectionSegment>
      isStacked
      value={value}
      onChange={(collectionSegment) => dispatch(updatePreferences({ collectionSegment }))}
      segments={[
        { value: 'owned', label: 'Owned', count: pinCount },
        { value: 'boards', label: 'Boards', count: boardCount },
        { value: 'wishlist', label: 'Wishlist', count: wishCount },
        { value: 'forTrade', label: 'For trade', count: tradePinCount },
        { value: 'missing', label: 'Missing', count: missingPinCount },
      ]}
    />
  );
}
