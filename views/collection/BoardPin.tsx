// A pin on a board. A tap opens it, and a screen reader gets actions in place of the drag.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { PinImage } from '../../components/PinImage';
import { selectCachedPin } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';

const MOVE_ACTIONS = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
  { name: 'start', label: 'Move to the start' },
  { name: 'end', label: 'Move to the end' },
] as const;

export type MoveDirection = (typeof MOVE_ACTIONS)[number]['name'];

interface BoardPinProps {
  pinId: string;
  onMove: (pinId: string, direction: MoveDirection) => void;
}

export const BoardPin = memo(function BoardPin({ pinId, onMove }: BoardPinProps) {
  const navigation = useNavigation();
  const pin = useAppSelector((state) => selectCachedPin(state, pinId));
  if (!pin) return null;

  const openPin = () => navigation.navigate('PinDetail', { pinId });
  return (
    <Sortable.Touchable onTap={openPin}>
      <View
        accessible
        role="button"
        aria-label={pin.name}
        accessibilityActions={[{ name: 'activate' }, ...MOVE_ACTIONS]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          const move = MOVE_ACTIONS.find((action) => action.name === actionName);
          if (move) onMove(pinId, move.name);
          else openPin();
        }}
      >
        <PinImage pin={pin} isBare pointerEvents="none" />
      </View>
    </Sortable.Touchable>
  );
});
