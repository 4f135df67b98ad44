// What a guest sees in place of conversations.
import { GuestState } from '../../components/GuestState';
import { ScrollBody } from '../../components/ScrollBody';

export function MessagesGuestState() {
  return (
    <ScrollBody isFullBleed>
      <GuestState pin="popcorn" title="Talk pins" message="Sign in to message other collectors." />
    </ScrollBody>
  );
}
