// Draws the sheet that usePinActions opened, the set celebration, and the explanation of rejected edits.
import { useContext } from 'react';
import { Sheet } from '../Sheet';
import { AddToCollectionForm } from './AddToCollectionForm';
import { BoardPickerSheet } from './BoardPickerSheet';
import { CopyForm } from './CopyForm';
import { FormSheet } from './FormSheet';
import { PinMenuSheet } from './PinMenuSheet';
import { PinSheetContext } from './pinSheetContext';
import { RejectionSheet } from './RejectionSheet';
import { SetCelebration } from './SetCelebration';
import { TradeForm } from './TradeForm';
import { WishlistForm } from './WishlistForm';

export function PinSheetHost() {
  const state = useContext(PinSheetContext);
  if (!state) throw new Error('PinSheetHost was rendered outside PinActionsProvider.');
  const { sheet, setSheet, addCopies, completedSetId, endCelebration } = state;
  const closeSheet = () => setSheet(null);

  return (
    <>
      <PinMenuSheet
        pin={sheet?.kind === 'menu' ? sheet.pin : null}
        onClose={closeSheet}
        onOpenSheet={setSheet}
      />
      <Sheet isOpen={sheet?.kind === 'add'} onClose={closeSheet}>
        {sheet?.kind === 'add' && (
          <AddToCollectionForm
            key={sheet.pin.id}
            pin={sheet.pin}
            initialCopy={sheet.initialCopy}
            onSubmit={(addition) => {
              closeSheet();
              addCopies(sheet.pin, addition);
              sheet.onAdded?.();
            }}
          />
        )}
      </Sheet>
      <Sheet isOpen={sheet?.kind === 'wish'} onClose={closeSheet}>
        {sheet && <WishlistForm key={sheet.pin.id} pin={sheet.pin} onDone={closeSheet} />}
      </Sheet>
      <Sheet isOpen={sheet?.kind === 'trade'} onClose={closeSheet}>
        {sheet && <TradeForm key={sheet.pin.id} pin={sheet.pin} onDone={closeSheet} />}
      </Sheet>
      <FormSheet
        isOpen={sheet?.kind === 'copy'}
        onClose={closeSheet}
        renderForm={(formProps) =>
          sheet?.kind === 'copy' && <CopyForm pin={sheet.pin} row={sheet.row} {...formProps} />
        }
      />
      <BoardPickerSheet
        isOpen={sheet?.kind === 'boards'}
        onClose={closeSheet}
        pinIds={sheet ? [sheet.pin.id] : []}
      />
      <RejectionSheet />
      {completedSetId && (
        <SetCelebration key={completedSetId} setId={completedSetId} onEnd={endCelebration} />
      )}
    </>
  );
}
