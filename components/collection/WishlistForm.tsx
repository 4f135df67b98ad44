// Puts a pin on the wishlist with a priority, changes that priority, or takes the pin off. One tap saves.
import { YStack } from 'tamagui';
import { usePinStatus } from '../../hooks/usePinStatus';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { playImpactHaptic } from '../../services/haptics';
import { planSetWish } from '../../store/collection/pinPlans';
import { WISH_PRIORITIES } from '../../store/collection/selectors';
import type { Pin, WishPriority } from '../../store/collection/types';
import { PRIORITY_LABELS } from '../../utils/collectionLabels';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { OptionRow } from '../OptionRow';
import { PinSheetContent } from './PinSheetContent';

export const PRIORITY_ICONS: Record<WishPriority, IconName> = {
  grail: 'trophy',
  high: 'star',
  normal: 'star-outline',
};

const PRIORITY_CAPTIONS: Record<WishPriority, string> = {
  grail: 'The one you dream about',
  high: 'You’re actively hunting for it',
  normal: 'Nice to find',
};

export function WishlistForm({ pin, onDone }: { pin: Pin; onDone: () => void }) {
  const { wishPriority } = usePinStatus(pin.id);
  const commitWithUndo = useUndoableEdit();

  function savePriority(priority: WishPriority | null, message: string) {
    onDone();
    if (priority === wishPriority) return;
    commitWithUndo(message, (data) => planSetWish(data, pin.id, priority), [pin]);
    playImpactHaptic();
  }

  return (
    <PinSheetContent
      pin={pin}
      title={wishPriority ? 'On your wishlist' : 'Add to wishlist'}
      footer={
        wishPriority && (
          <Button
            label="Remove from wishlist"
            variant="danger"
            onPress={() => savePriority(null, 'Removed from your wishlist')}
          />
        )
      }
    >
      <YStack role="radiogroup" aria-label="Priority" gap="$sm">
        {WISH_PRIORITIES.map((priority) => (
          <OptionRow
            key={priority}
            label={PRIORITY_LABELS[priority]}
            caption={PRIORITY_CAPTIONS[priority]}
            icon={PRIORITY_ICONS[priority]}
            isSelected={priority === wishPriority}
            paddingVertical="$md"
            borderWidth={1}
            borderColor={priority === wishPriority ? '$selected' : '$border'}
            backgroundColor={priority === wishPriority ? '$selected' : '$surface'}
            onPress={() =>
              savePriority(
                priority,
                wishPriority ? `Moved to ${PRIORITY_LABELS[priority]}` : 'Added to your wishlist',
              )
            }
          />
        ))}
      </YStack>
    </PinSheetContent>
  );
}
