// The button and menu that edit a board, change who sees it, remove pins from it or delete it.
import { useNavigation } from '@react-navigation/native';
import { BoardFormSheet } from '../../components/collection/BoardFormSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useToast } from '../../hooks/useToast';
import { deleteBoard, updateBoard } from '../../store/collection/boardActions';
import type { Board } from '../../store/collection/types';
import { useAppDispatch } from '../../store/hooks';

export function BoardMenu({ board, hasPins }: { board: Board; hasPins: boolean }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const menu = useDisclosure();
  const form = useDisclosure();
  const deletion = useDisclosure();

  function toggleVisibility() {
    dispatch(updateBoard(board, { ...board, isPublic: !board.isPublic }));
    showToast({
      message: board.isPublic ? 'Only you can see this board now' : 'This board is now on your profile',
    });
  }

  function confirmDeletion() {
    navigation.goBack();
    dispatch(deleteBoard(board.id));
    showToast({ message: `Deleted ${board.name}` });
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Board options" onPress={menu.open} />
      <MenuSheet
        {...menu.sheetProps}
        title={board.name}
        actions={[
          { label: 'Edit board', caption: 'Name and background', icon: 'create-outline', onPress: form.open },
          {
            label: board.isPublic ? 'Make private' : 'Make public',
            icon: board.isPublic ? 'lock-closed-outline' : 'earth-outline',
            onPress: toggleVisibility,
          },
          hasPins && {
            label: 'Remove pins',
            icon: 'remove-circle-outline',
            onPress: () => navigation.navigate('BoardPinPicker', { boardId: board.id, mode: 'remove' }),
          },
          { label: 'Delete board', icon: 'trash-outline', isDestructive: true, onPress: deletion.open },
        ]}
      />
      <BoardFormSheet {...form.sheetProps} board={board} />
      <ConfirmSheet
        {...deletion.sheetProps}
        title={`Delete ${board.name}?`}
        message="The pins stay in your collection. The board and its arrangement can’t be brought back."
        confirmLabel="Delete board"
        onConfirm={confirmDeletion}
      />
    </>
  );
}
