// The frame of a trade screen, which asks a guest to sign in.
import { AccountScreen, type AccountScreenProps } from '../../components/AccountScreen';

const GUEST_STATE = {
  title: 'Sign in to trade',
  message: 'Your offers and trades are kept with your account.',
};

export function TradesFrame(props: AccountScreenProps) {
  return <AccountScreen {...props} guestState={GUEST_STATE} />;
}
