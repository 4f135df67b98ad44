// Stands in for a pin that has no photo yet: a round enamel badge with the pin's initial.
import Svg, { Circle, Text as SvgText } from 'react-native-svg';
import { BOARD_COLORS, FONT_FAMILIES } from '../constants/theme';
import { useColor } from '../hooks/useColor';
import { pickByHash } from '../utils/pickByHash';

const ENAMELS = [BOARD_COLORS.navy, BOARD_COLORS.green, BOARD_COLORS.plum];

export function PinPlaceholder({ name, isMissing = false }: { name: string; isMissing?: boolean }) {
  const missingColors = { enamel: useColor('$border'), metal: useColor('$textSecondary') };
  const { enamel, metal } = isMissing
    ? missingColors
    : { enamel: pickByHash(ENAMELS, name).base, metal: BOARD_COLORS.cork.base };
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={43} fill={enamel} stroke={metal} strokeWidth={4} />
      <Circle
        cx={50}
        cy={50}
        r={34}
        fill="none"
        stroke={metal}
        strokeWidth={1.5}
        strokeDasharray="1 5"
        strokeLinecap="round"
      />
      <SvgText x={50} y={62} fill={metal} fontSize={34} fontFamily={FONT_FAMILIES.bold} textAnchor="middle">
        {Array.from(name)[0]?.toUpperCase()}
      </SvgText>
    </Svg>
  );
}
