// Another collector's board: its name, its owner and its pins in their order.
import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, YStack } from 'tamagui';
import type { Pin, PublicBoard } from '../../api/generated';
import { BoardFrame } from '../../components/BoardFrame';
import { CollectorRow } from '../../components/CollectorRow';
import { NameHeading } from '../../components/NameHeading';
import { PinImage } from '../../components/PinImage';
import { describePinStatus, PinStatusBadge } from '../../components/PinStatusBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { BOARD_COLORS, SPACE } from '../../constants/theme';
import { useOpenPin } from '../../hooks/useOpenPin';
import { usePinActions } from '../../hooks/usePinActions';
import { usePinStatus } from '../../hooks/usePinStatus';
import { formatCount, joinDetails } from '../../utils/format';

function PublicBoardPin({ pin }: { pin: Pin }) {
  const status = usePinStatus(pin.id);
  const openPin = useOpenPin();
  const { openPinMenu } = usePinActions();
  return (
    <Touchable
      label={joinDetails(pin.name, describePinStatus(status))}
      padding="$sm"
      onPress={() => openPin(pin)}
      onLongPress={() => openPinMenu(pin)}
    >
      <PinImage pin={pin} isBare>
        <View position="absolute" top={0} right={0}>
          <PinStatusBadge status={status} />
        </View>
      </PinImage>
    </Touchable>
  );
}

export function PublicBoardContent({ board }: { board: PublicBoard }) {
  const insets = useSafeAreaInsets();
  return (
    <YStack flex={1} gap="$xs" paddingHorizontal="$lg" paddingBottom={Math.max(insets.bottom, SPACE.lg)}>
      <NameHeading name={board.name} />
      <CollectorRow
        collector={board.owner}
        caption={joinDetails(`@${board.owner.handle}`, formatCount(board.pinCount, 'pin'))}
      />
      <BoardFrame background={board.background} flex={1} padding={0}>
        <FlashList
          data={board.pins}
          numColumns={3}
          keyExtractor={(pin) => pin.id}
          contentContainerStyle={{ padding: SPACE.sm }}
          ListEmptyComponent={
            <Text centered weight="medium" padding="$xxl" color={BOARD_COLORS[board.background].text}>
              Nothing is pinned here yet.
            </Text>
          }
          renderItem={({ item }) => <PublicBoardPin pin={item} />}
        />
      </BoardFrame>
    </YStack>
  );
}
