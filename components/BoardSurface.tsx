// Cork or felt with a grid of pinholes, behind whatever is pinned to it.
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import { View, type ViewProps } from 'tamagui';
import { BOARD_COLORS, type BoardMaterial } from '../constants/theme';

const HOLE_SPACING = 11;
const HOLE_RADIUS = 1.1;

export function BoardSurface({ material, children, ...viewProps }: ViewProps & { material: BoardMaterial }) {
  const patternId = `holes-${useId().replace(/\W/g, '')}`;
  const { base, detail } = BOARD_COLORS[material];
  return (
    <View backgroundColor={base} overflow="hidden" position="relative" {...viewProps}>
      <View style={StyleSheet.absoluteFill} pointerEvents="none" aria-hidden>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern id={patternId} width={HOLE_SPACING} height={HOLE_SPACING} patternUnits="userSpaceOnUse">
              <Circle
                cx={HOLE_SPACING / 2}
                cy={HOLE_SPACING / 2}
                r={HOLE_RADIUS}
                fill={detail}
                opacity={0.6}
              />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}
