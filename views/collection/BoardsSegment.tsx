// The collector's boards, two to a row.
import { View } from 'tamagui';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { selectBoards } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';
import { MyBoardCard } from './MyBoardCard';
import { useCollectionRefresh } from './useCollectionRefresh';

export function BoardsSegment({ onCreate }: { onCreate: () => void }) {
  const boards = useAppSelector(selectBoards);
  return (
    <List
      data={boards}
      numColumns={2}
      keyExtractor={(board) => board.id}
      renderItem={(board) => <MyBoardCard board={board} />}
      onRefresh={useCollectionRefresh()}
      header={<View paddingTop="$sm" />}
      footer={
        boards.length > 0 && (
          <Button
            label="New board"
            icon="add"
            variant="secondary"
            marginHorizontal="$lg"
            onPress={onCreate}
          />
        )
      }
      empty={
        <EmptyState
          pin="carousel"
          material="navy"
          title="Make your first board"
          message="Arrange your pins by theme or by trip, just like on the wall."
        >
          <Button label="New board" icon="add" onPress={onCreate} />
        </EmptyState>
      }
    />
  );
}
