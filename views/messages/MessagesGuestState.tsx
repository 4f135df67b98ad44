// What a guest sees in place of conversations.
import { GuestState } from '../../components/GuestState';

export function MessagesGuestState() {
  return <GuestState pin="popcorn" title="Talk pins" message="Sign in to message other collectors." />;
}
