// The other collector in a thread's header. It opens their profile while they can be reached.
import { XStack, YStack } from 'tamagui';
import type { Conversation } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/theme';
import { useOpenProfile } from '../../hooks/useOpenProfile';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

export function PeerTitle({ conversation: { peer, canSend } }: { conversation: Conversation }) {
  const openProfile = useOpenProfile();
  const title = (
    <XStack alignItems="center" gap="$sm" minHeight="$touch">
      <Avatar collector={peer} size="small" />
      <YStack flex={1}>
        <Text weight="semibold" {...LINE_PROPS}>
          {peer.displayName}
        </Text>
        <Text variant="caption" secondary {...LINE_PROPS}>
          {canSend ? `@${peer.handle}` : 'Not available'}
        </Text>
      </YStack>
    </XStack>
  );
  if (!canSend) return title;
  return (
    <Touchable label={`${peer.displayName}, view profile`} onPress={() => openProfile(peer.id)}>
      {title}
    </Touchable>
  );
}
