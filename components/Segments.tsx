// The row of text tabs under a screen's title. The selected one is a peach pill and scrolls into view.
import { useCallback, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { View } from 'tamagui';
import { MAX_COMPACT_FONT_SCALE, MAX_CONTROL_FONT_SCALE, SPACE } from '../constants/theme';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { formatNumber } from '../utils/format';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface SegmentsProps<Value> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Puts each count under its label and fills the width, so that five segments fit without scrolling. */
  isStacked?: boolean;
}

/** How much of the preceding segments stays visible beside the selected one. */
const LEADING_WIDTH = 120;

export function Segments<Value extends string>({
  segments,
  value,
  onChange,
  isStacked = false,
}: SegmentsProps<Value>) {
  const isNarrowWindow = useIsNarrowWindow();
  const isTight = isStacked && isNarrowWindow;
  const maxFontScale = isStacked ? MAX_COMPACT_FONT_SCALE : MAX_CONTROL_FONT_SCALE;
  const scrollRef = useRef<ScrollView>(null);
  const offsetByValue = useRef(new Map<Value, number>());

  const scrollToSelected = useCallback(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, (offsetByValue.current.get(value) ?? 0) - LEADING_WIDTH) });
  }, [value]);
  useEffect(scrollToSelected, [scrollToSelected]);

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={
        isStacked
          ? { flexGrow: 1, paddingHorizontal: isTight ? SPACE.md : SPACE.lg, paddingVertical: SPACE.xs }
          : { paddingHorizontal: SPACE.md }
      }
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const label = segment.count === undefined ? segment.label : `${segment.label} · ${segment.count}`;
        const color = isSelected ? '$onSelected' : '$textSecondary';
        return (
          <View
            key={segment.value}
            flexGrow={isStacked ? 1 : 0}
            onLayout={({ nativeEvent }) => {
              offsetByValue.current.set(segment.value, nativeEvent.layout.x);
              if (isSelected) scrollToSelected();
            }}
          >
            <Touchable
              role="tab"
              label={label}
              isSelected={isSelected}
              onPress={() => onChange(segment.value)}
              minHeight="$touch"
              justifyContent="center"
            >
              <View
                minHeight={isStacked ? '$touch' : '$chip'}
                alignItems="center"
                justifyContent="center"
                paddingHorizontal={isStacked ? 5 : 11}
                borderRadius={isStacked ? '$tile' : '$pill'}
                backgroundColor={isSelected ? '$selected' : 'transparent'}
              >
                <Text
                  variant={isTight ? 'caption' : 'label'}
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={color}
                  maxFontSizeMultiplier={maxFontScale}
                >
                  {isStacked ? segment.label : label}
                </Text>
                {isStacked && segment.count !== undefined && (
                  <Text variant="badge" color={color} maxFontSizeMultiplier={maxFontScale}>
                    {formatNumber(segment.count)}
                  </Text>
                )}
              </View>
            </Touchable>
          </View>
        );
      })}
    </ScrollView>
  );
}
