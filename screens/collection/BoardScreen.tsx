// One of my boards: its pins in their order, with sharing and its menu.
import { shallowEqual } from 'react-redux';
import { YStack } from 'tamagui';
import { BoardCaption } from '../../components/BoardCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { IconButton } from '../../components/IconButton';
import { NameHeading } from '../../components/NameHeading';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { ScreenProps } from '../../navigation/types';
import { selectBoard, selectBoardPinIds } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';
import { formatBoardCaption } from '../../utils/collectionLabels';
import { joinDetails } from '../../utils/format';
import { BoardCanvas } from '../../views/collection/BoardCanvas';
import { BoardMenu } from '../../views/collection/BoardMenu';
import { BoardUnavailable } from '../../views/collection/BoardUnavailable';
import { ShareBoardSheet } from '../../views/collection/ShareBoardSheet';
import { SyncIndicator } from '../../views/collection/SyncIndicator';

export function BoardScreen({ navigation, route }: ScreenProps<'Board'>) {
  const { boardId } = route.params;
  const board = useAppSelector((state) => selectBoard(state, boardId));
  const pinIds = useAppSelector((state) => selectBoardPinIds(state, boardId), shallowEqual);
  const sharing = useDisclosure();
  if (!board) return <BoardUnavailable />;

  const hasPins = pinIds.length > 0;
  return (
    <Screen>
      <StackHeader>
        {hasPins && <IconButton icon="share-outline" label="Share board" onPress={sharing.open} />}
        <BoardMenu board={board} hasPins={hasPins} />
      </StackHeader>
      <YStack gap="$xxs" paddingHorizontal="$lg" paddingBottom="$md">
        <NameHeading name={board.name} />
        <BoardCaption
          isPublic={board.isPublic}
          text={joinDetails(
            formatBoardCaption(board, pinIds.length),
            pinIds.length > 1 && 'Hold a pin to move it',
          )}
        />
      </YStack>
      {hasPins ? (
        <BoardCanvas board={board} pinIds={pinIds} />
      ) : (
        <ScrollBody isFullBleed>
          <EmptyState
            material={board.background}
            title="A blank canvas"
            message="Add pins from your collection, then drag them into place."
          />
        </ScrollBody>
      )}
      <SyncIndicator />
      <Footer>
        <Button
          label="Add pins"
          icon="add"
          onPress={() => navigation.navigate('BoardPinPicker', { boardId, mode: 'add' })}
        />
      </Footer>
      <ShareBoardSheet {...sharing.sheetProps} board={board} />
    </Screen>
  );
}
