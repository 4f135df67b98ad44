// Shows the picture of a board that will be shared, and hands it to the system's share sheet.
import { useRef, useState } from 'react';
import { View as NativeView } from 'react-native';
import { shallowEqual } from 'react-redux';
import { View, XStack, YStack } from 'tamagui';
import { BoardFrame } from '../../components/BoardFrame';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PinImage } from '../../components/PinImage';
import { Sheet } from '../../components/Sheet';
import { SheetContent } from '../../components/SheetContent';
import { Text } from '../../components/Text';
import { BOARD_COLORS } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { useShareLink } from '../../hooks/useShareLink';
import { selectBoardPinCount, selectBoardPins } from '../../store/collection/selectors';
import type { Board } from '../../store/collection/types';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/session';
import { formatCount, joinDetails } from '../../utils/format';
import { BOARD_COLUMN_COUNT } from './BoardCanvas';

/** Beyond a grid of ten by ten, the pins are too small to recognise. */
const MAX_PICTURE_PIN_COUNT = 100;

function BoardPicture({ board }: { board: Board }) {
  const handle = useAppSelector(selectProfile)?.handle;
  const pinCount = useAppSelector((state) => selectBoardPinCount(state, board.id));
  const pins = useAppSelector(
    (state) => selectBoardPins(state, board.id, MAX_PICTURE_PIN_COUNT),
    shallowEqual,
  );
  const columnCount = Math.max(BOARD_COLUMN_COUNT, Math.ceil(Math.sqrt(pins.length)));
  const color = BOARD_COLORS[board.background].text;
  const countText = `${pinCount > pins.length ? `${pins.length} of ` : ''}${formatCount(pinCount, 'pin')}`;
  return (
    <BoardFrame background={board.background} borderRadius={0} gap="$md">
      <XStack flexWrap="wrap">
        {pins.map((pin) => (
          <View key={pin.id} width={`${Math.floor(10_000 / columnCount) / 100}%`} padding="$xxs">
            <PinImage pin={pin} isBare />
          </View>
        ))}
      </XStack>
      <YStack paddingHorizontal="$xs">
        <Text variant="heading" color={color} allowFontScaling={false}>
          {board.name}
        </Text>
        <Text variant="caption" weight="medium" color={color} allowFontScaling={false}>
          {joinDetails(countText, `@${handle} on Lanyard`)}
        </Text>
      </YStack>
    </BoardFrame>
  );
}

function ShareBoardContent({ board, onDone }: { board: Board; onDone: () => void }) {
  const { sharing } = useServices();
  const shareLink = useShareLink();
  const pictureRef = useRef<NativeView>(null);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  function sharePicture() {
    setStatus('sharing');
    sharing.shareViewAsPicture(pictureRef, board.name).then(onDone, () => setStatus('failed'));
  }

  return (
    <SheetContent
      title="Share board"
      subtitle={board.isPublic ? undefined : 'Only this picture is shared. The board stays private.'}
      footer={
        <>
          {status === 'failed' && (
            <Notice tone="danger" message="The picture couldn’t be shared. Please try again." />
          )}
          <Button
            label="Share picture"
            icon="share-outline"
            isLoading={status === 'sharing'}
            onPress={sharePicture}
          />
          {board.isPublic && (
            <Button
              label="Share link"
              icon="link-outline"
              variant="secondary"
              onPress={() => shareLink({ directory: 'boards', id: board.id, title: board.name })}
            />
          )}
        </>
      }
    >
      <NativeView ref={pictureRef} collapsable={false}>
        <BoardPicture board={board} />
      </NativeView>
    </SheetContent>
  );
}

export function ShareBoardSheet({
  board,
  isOpen,
  onClose,
}: {
  board: Board;
  isOpen: boolean;
  onClose: () => void;
}) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <ShareBoardContent board={board} onDone={onClose} />
    </Sheet>
  );
}
