// A board's pins, reordered by a long press and a drag on the UI thread. The drop is committed at once.
import { useCallback, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { BoardFrame } from '../../components/BoardFrame';
import { BOARD_COLORS, RADIUS, SPACE } from '../../constants/theme';
import { playImpactHaptic, playSelectionHaptic } from '../../services/haptics';
import { moveBoardPin } from '../../store/collection/boardActions';
import { selectBoardPinIds } from '../../store/collection/selectors';
import type { Board } from '../../store/collection/types';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import { BoardPin, type MoveDirection } from './BoardPin';

export const BOARD_COLUMN_COUNT = 3;

/** A sortable grid cannot recycle its cells, so a large board mounts them in steps as it scrolls. */
const MOUNT_STEP = 60;
const MOUNT_AHEAD_SCREEN_COUNT = 2;
const DRAG_DELAY_MS = 250;
const DRAG_SCALE = 1.18;

export function BoardCanvas({ board, pinIds }: { board: Board; pinIds: readonly string[] }) {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [mountedCount, setMountedCount] = useState(MOUNT_STEP);
  const grownAtHeight = useRef(0);
  // The grid's data must not change under a finger, whether by a sync or by mounting more pins.
  const [draggedListIds, setDraggedListIds] = useState<string[] | null>(null);
  const mountedIds = useMemo(
    () => draggedListIds ?? pinIds.slice(0, mountedCount),
    [draggedListIds, pinIds, mountedCount],
  );

  function mountAhead({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    const remainingHeight = contentSize.height - contentOffset.y - layoutMeasurement.height;
    const isNearEnd = remainingHeight < layoutMeasurement.height * MOUNT_AHEAD_SCREEN_COUNT;
    if (!isNearEnd || mountedCount >= pinIds.length || grownAtHeight.current === contentSize.height) return;
    grownAtHeight.current = contentSize.height;
    setMountedCount(mountedCount + MOUNT_STEP);
  }

  const movePin = useCallback(
    (pinId: string, direction: MoveDirection) => {
      const currentIds = selectBoardPinIds(store.getState(), board.id);
      const index = currentIds.indexOf(pinId);
      const lastIndex = currentIds.length - 1;
      const toIndex = {
        earlier: Math.max(0, index - 1),
        later: Math.min(lastIndex, index + 1),
        start: 0,
        end: lastIndex,
      }[direction];
      dispatch(moveBoardPin(board.id, pinId, toIndex));
      AccessibilityInfo.announceForAccessibility(`Position ${toIndex + 1} of ${currentIds.length}`);
    },
    [store, dispatch, board.id],
  );
  const renderPin = useCallback(
    ({ item }: { item: string }) => <BoardPin pinId={item} onMove={movePin} />,
    [movePin],
  );

  return (
    // The pins scroll inside the frame: a surface as tall as 500 pins would exceed the largest bitmap a phone draws.
    <BoardFrame background={board.background} flex={1} padding={0} marginHorizontal="$lg" marginBottom="$lg">
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={mountAhead}
        scrollEventThrottle={16}
        contentContainerStyle={{ flexGrow: 1, padding: SPACE.md }}
      >
        <Sortable.Grid
          data={mountedIds}
          renderItem={renderPin}
          columns={BOARD_COLUMN_COUNT}
          columnGap={SPACE.md}
          rowGap={SPACE.lg}
          scrollableRef={scrollRef}
          dragActivationDelay={DRAG_DELAY_MS}
          activeItemScale={DRAG_SCALE}
          activeItemShadowOpacity={0}
          inactiveItemOpacity={1}
          itemEntering={null}
          itemExiting={null}
          showDropIndicator
          dropIndicatorStyle={{
            margin: SPACE.xs,
            borderRadius: RADIUS.pill,
            borderWidth: 1.5,
            borderColor: BOARD_COLORS[board.background].text,
            backgroundColor: 'transparent',
            opacity: 0.5,
          }}
          onDragStart={() => {
            setDraggedListIds(mountedIds);
            playImpactHaptic();
          }}
          onOrderChange={playSelectionHaptic}
          onDragEnd={({ key, fromIndex, toIndex }) => {
            if (toIndex !== fromIndex) dispatch(moveBoardPin(board.id, key, toIndex));
            setDraggedListIds(null);
          }}
        />
      </Animated.ScrollView>
    </BoardFrame>
  );
}
