// Says why other collectors cannot see a pin that I own, and offers the ways to share it.
import { useNavigation } from '@react-navigation/native';
import { useGetSharingSettingsQuery, useListOwnListingsQuery, type Pin } from '../../api/generated';
import { MenuSheet } from '../../components/MenuSheet';
import { Notice } from '../../components/Notice';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePinActions } from '../../hooks/usePinActions';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { selectBoards, selectOwnedRows } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';

export function PrivatePinNotice({ pin }: { pin: Pin }) {
  const pinId = pin.id;
  const navigation = useNavigation();
  const menu = useDisclosure();
  const commitWithUndo = useUndoableEdit();
  const { openMarkForTrade, openAddToBoard } = usePinActions();
  const rows = useAppSelector((state) => selectOwnedRows(state, pinId));
  const isOnPublicBoard = useAppSelector(selectBoards).some(
    (board) => board.isPublic && board.pinIds.includes(pinId),
  );
  const skip = rows.length === 0 || isOnPublicBoard || rows.some((row) => row.tradeQuantity > 0);
  const settings = useGetSharingSettingsQuery(undefined, { skip }).currentData;
  const listings = useListOwnListingsQuery({ pinId, status: 'active', limit: 1 }, { skip }).currentData
    ?.items;
  const isHidden = rows.some((row) => row.isHidden);
  if (skip || !settings || listings?.length !== 0 || (settings.isCollectionShared && !isHidden)) return null;

  const reason = settings.isCollectionShared
    ? 'It’s hidden, as pins are once they go on a private board.'
    : 'Your collection is private.';
  const unhidePin = () =>
    commitWithUndo(`${pin.name} is now shared`, () => ({
      edits: [{ type: 'setHidden', pinId, isHidden: false }],
      undoEdits: [{ type: 'setHidden', pinId, isHidden: true }],
    }));
  return (
    <>
      <Notice
        tone="muted"
        icon="lock-closed-outline"
        message={`Only you can see that you own this. ${reason}`}
        action={{ label: 'Share', onPress: menu.open }}
      />
      <MenuSheet
        {...menu.sheetProps}
        title="Share this pin"
        subtitle="Shared pins show on your profile and to your followers."
        actions={[
          settings.isCollectionShared
            ? { label: 'Stop hiding it', icon: 'eye-outline', onPress: unhidePin }
            : {
                label: 'Share my collection',
                icon: 'earth-outline',
                onPress: () => navigation.navigate('Sharing'),
              },
          { label: 'Put it on a public board', icon: 'grid-outline', onPress: () => openAddToBoard(pin) },
          { label: 'Mark it for trade', icon: 'swap-horizontal', onPress: () => openMarkForTrade(pin) },
        ]}
      />
    </>
  );
}
