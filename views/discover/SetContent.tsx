// The body of Set detail: progress, the grid and "Add missing to wishlist".
import { useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { View } from 'tamagui';
import type { Pin, PinSetReference } from '../../api/generated';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { usePinActions } from '../../hooks/usePinActions';
import { usePinColumnCount } from '../../hooks/usePinColumnCount';
import { selectPinStatus } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';
import { formatCount, joinDetails } from '../../utils/format';
import { createOpenGroupAction } from './GroupCard';
import { GroupHeader } from './GroupHeader';
import { SetPinTile } from './SetPinTile';

interface SetContentProps {
  set: PinSetReference;
  pins: Pin[];
  onRefresh: () => unknown;
}

function WishForMissingFooter({ pins }: { pins: Pin[] }) {
  const { addPinsToWishlist } = usePinActions();
  const missingPins = useAppSelector(
    (state) => pins.filter((pin) => selectPinStatus(state, pin.id).ownedQuantity === 0),
    shallowEqual,
  );
  const areAllWished = useAppSelector((state) =>
    missingPins.every((pin) => selectPinStatus(state, pin.id).wishPriority),
  );
  if (missingPins.length === 0) return null;
  return (
    <Footer>
      {areAllWished ? (
        <Notice tone="warning" icon="star" message="Every missing pin is on your wishlist." />
      ) : (
        <Button
          label="Add missing to wishlist"
          icon="star-outline"
          onPress={() => addPinsToWishlist(missingPins)}
        />
      )}
    </Footer>
  );
}

export function SetContent({ set, pins, onRefresh }: SetContentProps) {
  const navigation = useNavigation();
  const columnCount = usePinColumnCount();
  const series = pins.find((pin) => pin.series)?.series;
  const [firstYear] = pins.flatMap((pin) => pin.releaseDate?.slice(0, 4) ?? []).sort();
  const uncataloguedCount = set.pinCount - pins.length;
  return (
    <>
      <List
        data={pins}
        numColumns={columnCount}
        keyExtractor={(pin) => pin.id}
        onRefresh={onRefresh}
        header={
          <GroupHeader
            group={set}
            overline={joinDetails(series?.name ?? 'Set', firstYear)}
            onPressOverline={
              series ? () => navigation.dispatch(createOpenGroupAction('series', series.id)) : undefined
            }
          />
        }
        footer={
          uncataloguedCount > 0 && (
            <View paddingHorizontal="$lg">
              <Notice
                tone="muted"
                message={`This set has ${formatCount(uncataloguedCount, 'more pin')} that we can’t show yet.`}
              />
            </View>
          )
        }
        renderItem={(pin) => <SetPinTile pin={pin} />}
      />
      <WishForMissingFooter pins={pins} />
    </>
  );
}
