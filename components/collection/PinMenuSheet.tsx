// The actions behind a long press on a pin.
import { useListingPauseWarning } from '../../hooks/useListingPauseWarning';
import { usePinStatus } from '../../hooks/usePinStatus';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { planRemovePins } from '../../store/collection/pinPlans';
import { selectOwnedRows } from '../../store/collection/selectors';
import type { Pin } from '../../store/collection/types';
import { useAppSelector } from '../../store/hooks';
import { CONDITION_LABELS, PRIORITY_LABELS } from '../../utils/collectionLabels';
import { formatPinCaption } from '../../utils/pinLabels';
import { MenuSheet, type MenuAction } from '../MenuSheet';
import { PinImage } from '../PinImage';
import type { PinSheet } from './pinSheetContext';

interface PinMenuSheetProps {
  /** Null while the menu is closed. */
  pin: Pin | null;
  onClose: () => void;
  onOpenSheet: (sheet: PinSheet) => void;
}

export function PinMenuSheet({ pin, onClose, onOpenSheet }: PinMenuSheetProps) {
  const commitWithUndo = useUndoableEdit();
  const pinId = pin?.id ?? '';
  const { tradeQuantity, wishPriority } = usePinStatus(pinId);
  const rows = useAppSelector((state) => selectOwnedRows(state, pinId));
  const isOwned = rows.length > 0;
  const listingWarning = useListingPauseWarning(isOwned ? [pinId] : []);

  const listActions = (pin: Pin): (MenuAction | false)[] => [
    {
      label: isOwned ? 'Add another' : 'Add to collection',
      icon: 'add',
      onPress: () => onOpenSheet({ kind: 'add', pin }),
    },
    ...rows.map((row): MenuAction => ({
      label:
        rows.length > 1 ? `Edit ${CONDITION_LABELS[row.condition].toLowerCase()} copy` : 'Edit your copy',
      caption: `${CONDITION_LABELS[row.condition]} ×${row.quantity}`,
      icon: 'create-outline',
      onPress: () => onOpenSheet({ kind: 'copy', pin, row }),
    })),
    isOwned && {
      label: 'Add to board',
      icon: 'grid-outline',
      onPress: () => onOpenSheet({ kind: 'boards', pin }),
    },
    isOwned && {
      label: tradeQuantity > 0 ? 'Change trade quantity' : 'Mark for trade',
      icon: 'swap-horizontal',
      onPress: () => onOpenSheet({ kind: 'trade', pin }),
    },
    {
      label: wishPriority ? 'Change wishlist priority' : 'Add to wishlist',
      caption: wishPriority ? PRIORITY_LABELS[wishPriority] : undefined,
      icon: 'star-outline',
      onPress: () => onOpenSheet({ kind: 'wish', pin }),
    },
    isOwned && {
      label: 'Remove from collection',
      caption: listingWarning,
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => commitWithUndo(`Removed ${pin.name}`, (data) => planRemovePins(data, [pin.id])),
    },
  ];

  return (
    <MenuSheet
      isOpen={pin !== null}
      onClose={onClose}
      title={pin?.name ?? ''}
      subtitle={pin ? formatPinCaption(pin) : undefined}
      leading={pin && <PinImage pin={pin} width="$thumbnail" />}
      actions={pin ? listActions(pin) : []}
    />
  );
}
