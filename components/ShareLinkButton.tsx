// The header button that shares the link to a pin, a set, a board or a profile.
import { useShareLink, type ShareTarget } from '../hooks/useShareLink';
import { IconButton } from './IconButton';

export function ShareLinkButton(target: ShareTarget) {
  const shareLink = useShareLink();
  return <IconButton icon="share-outline" label="Share link" onPress={() => shareLink(target)} />;
}
