// What a board's screens show without the board: it is still loading, needs sign-in, or does not exist.
import { NotFoundState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { CollectionGate } from './CollectionGate';

export function BoardUnavailable() {
  return (
    <Screen>
      <StackHeader />
      <CollectionGate>
        <ScrollBody isFullBleed>
          <NotFoundState subject="board" />
        </ScrollBody>
      </CollectionGate>
    </Screen>
  );
}
