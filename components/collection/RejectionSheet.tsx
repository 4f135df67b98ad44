// Explains edits that the server refused and that have been rolled back.
import { LIMITS } from '../../api/generatedLimits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { rejectionsDismissed, selectRejections, type RejectionCode } from '../../store/sync/syncSlice';
import { formatCount, formatNumber } from '../../utils/format';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { SheetContent } from '../SheetContent';
import { Text } from '../Text';

const REJECTION_REASONS: Record<RejectionCode, string> = {
  pin_not_found: 'This pin is no longer in the catalog.',
  board_not_found: 'This board no longer exists.',
  units_reserved: 'It is held for an order or a trade, so it stays in your collection for now.',
  quantity_limit: `You can own up to ${LIMITS.ownedQuantity} of a pin in one condition.`,
  owned_limit: `A collection holds up to ${formatNumber(LIMITS.ownedRowCount)} different pins.`,
  wish_limit: `A wishlist holds up to ${formatNumber(LIMITS.wishItemCount)} pins.`,
  board_limit: `You can have up to ${LIMITS.boardCount} boards.`,
  board_full: `A board holds up to ${LIMITS.boardPinCount} pins.`,
  invalid_edit: 'Lanyard couldn’t accept this change. Please make it again.',
};

const MAX_LISTED_COUNT = 10;

export function RejectionSheet() {
  const dispatch = useAppDispatch();
  const rejections = useAppSelector(selectRejections);
  const dismissRejections = () => dispatch(rejectionsDismissed());
  const messages = [
    ...new Set(
      rejections.map(
        ({ code, subjectName }) => (subjectName ? `${subjectName}: ` : '') + REJECTION_REASONS[code],
      ),
    ),
  ];
  return (
    <Sheet isOpen={rejections.length > 0} onClose={dismissRejections}>
      <SheetContent
        title={`${formatCount(rejections.length, 'change was', 'changes were')} undone`}
        subtitle="Your other changes are not affected."
        footer={<Button label="OK" onPress={dismissRejections} />}
      >
        {messages.slice(0, MAX_LISTED_COUNT).map((message) => (
          <Notice key={message} tone="warning" icon="arrow-undo-outline" message={message} />
        ))}
        {messages.length > MAX_LISTED_COUNT && (
          <Text secondary>And {formatNumber(messages.length - MAX_LISTED_COUNT)} more.</Text>
        )}
      </SheetContent>
    </Sheet>
  );
}
