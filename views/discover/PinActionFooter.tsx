// Pin detail's actions, which reflect what the collector already owns, wishes for and trades.
import { XStack } from 'tamagui';
import type { Pin } from '../../api/generated';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { usePinActions } from '../../hooks/usePinActions';
import { usePinStatus } from '../../hooks/usePinStatus';

export function PinActionFooter({ pin }: { pin: Pin }) {
  const { ownedQuantity, tradeQuantity, wishPriority } = usePinStatus(pin.id);
  const { openAddToCollection, openAddToWishlist, openMarkForTrade } = usePinActions();
  const wishedLabel = wishPriority === 'grail' ? 'Your grail' : 'On wishlist';
  const wishIcon = wishPriority ? 'star' : 'star-outline';
  const isLargeText = useIsLargeText();
  const hasIcons = !useIsNarrowWindow() && !isLargeText;
  return (
    <Footer>
      <XStack gap="$sm">
        <Button
          compact
          flex={1}
          paddingHorizontal="$xs"
          variant="secondary"
          icon={hasIcons ? wishIcon : undefined}
          label={wishPriority ? wishedLabel : 'Add to wishlist'}
          onPress={() => openAddToWishlist(pin)}
        />
        <Button
          compact
          flex={1}
          paddingHorizontal="$xs"
          variant="secondary"
          icon={hasIcons ? 'swap-horizontal' : undefined}
          label={tradeQuantity > 0 ? `${tradeQuantity} for trade` : 'Mark for trade'}
          onPress={() => openMarkForTrade(pin)}
        />
      </XStack>
      <Button
        icon="add"
        label={ownedQuantity > 0 ? 'Add another' : 'Add to collection'}
        onPress={() => openAddToCollection(pin)}
      />
    </Footer>
  );
}
