// The other collector in a thread's header. It opens their profile while they can be reached.
import type { Conversation } from '../../api/generated';
import { CollectorLine } from '../../components/CollectorLine';
import { Touchable } from '../../components/Touchable';
import { useOpenProfile } from '../../hooks/useOpenProfile';

export function PeerTitle({ conversation: { peer, canSend } }: { conversation: Conversation }) {
  const openProfile = useOpenProfile();
  if (!canSend) return <CollectorLine collector={peer} caption="Not available" />;
  return (
    <Touchable label={`${peer.displayName}, view profile`} onPress={() => openProfile(peer.id)}>
      <CollectorLine collector={peer} caption={`@${peer.handle}`} />
    </Touchable>
  );
}
