// Signs out after a confirmation, which warns of edits that have not reached the server.
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { useDisclosure } from '../../hooks/useDisclosure';
import { selectPendingEditCount } from '../../store/collection/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/signOut';
import { formatCount } from '../../utils/format';

export function SignOutRow() {
  const dispatch = useAppDispatch();
  const sheet = useDisclosure();
  const pendingEditCount = useAppSelector(selectPendingEditCount);
  const hasPendingEdits = pendingEditCount > 0;
  return (
    <>
      <ListRow icon="log-out-outline" label="Sign out" trailing={null} onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.sheetProps}
        title={
          hasPendingEdits
            ? `${formatCount(pendingEditCount, 'edit hasn’t', 'edits haven’t')} synced`
            : 'Sign out?'
        }
        message={
          hasPendingEdits
            ? 'Signing out now loses what hasn’t synced. Connect to the internet first to keep it.'
            : 'Your collection is safe in your account, and comes back when you sign in.'
        }
        confirmLabel={hasPendingEdits ? 'Sign out anyway' : 'Sign out'}
        isDestructive={hasPendingEdits}
        onConfirm={() => dispatch(signOut())}
      />
    </>
  );
}
