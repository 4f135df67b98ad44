// The made-up lawns, lakes and roads behind the preview map's markers, and the dot for the collector's position.
import Svg, { Circle, Defs, G, Path, Pattern, Rect } from 'react-native-svg';

const PALETTES = {
  light: { land: '#EEEADF', lawn: '#CFE6C3', water: '#B9DBF2', road: '#FFFFFF' },
  dark: { land: '#26231E', lawn: '#233A28', water: '#1B3346', road: '#3B362E' },
};
const POSITION_COLOR = '#2F7DE1';
const TILE_SIZE = 560;

interface Point {
  x: number;
  y: number;
}

interface PreviewSceneryProps {
  themeName: keyof typeof PALETTES;
  size: { width: number; height: number };
  origin: Point;
  scale: number;
  userPoint: Point | null;
}

export function PreviewScenery({ themeName, size, origin, scale, userPoint }: PreviewSceneryProps) {
  const { land, lawn, water, road } = PALETTES[themeName];
  const patternId = `scenery-${Math.round(size.height)}`;
  return (
    <Svg width={size.width} height={size.height}>
      <Defs>
        <Pattern
          id={patternId}
          width={TILE_SIZE}
          height={TILE_SIZE}
          patternUnits="userSpaceOnUse"
          patternTransform={`translate(${origin.x} ${origin.y}) scale(${scale}) translate(${-TILE_SIZE / 2} ${-TILE_SIZE / 2})`}
        >
          <Rect width={TILE_SIZE} height={TILE_SIZE} fill={land} />
          <Path
            fill={lawn}
            d="M60 150C110 100 210 120 225 200S170 320 100 305 15 200 60 150ZM345 110H500C520 160 500 225 440 228S335 180 345 110ZM90 440C130 410 200 430 195 480S80 520 90 440Z"
          />
          <Path fill={water} d="M335 300C380 255 480 265 505 325S460 450 395 440 290 350 335 300Z" />
          <G fill="none" stroke={road} strokeLinecap="round">
            <Path
              strokeWidth={11}
              d="M270 0C262 120 305 220 272 320S262 480 270 560M0 380C120 380 190 270 300 255S400 235 470 240 540 380 560 380"
            />
            <Path
              strokeWidth={6}
              d="M0 90C150 110 420 70 560 90M272 470C350 500 470 470 560 490M0 490C20 494 40 520 70 530"
            />
          </G>
        </Pattern>
      </Defs>
      <Rect width={size.width} height={size.height} fill={`url(#${patternId})`} />
      {userPoint && (
        <G>
          <Circle cx={userPoint.x} cy={userPoint.y} r={20} fill={POSITION_COLOR} opacity={0.22} />
          <Circle
            cx={userPoint.x}
            cy={userPoint.y}
            r={8}
            fill={POSITION_COLOR}
            stroke="#FFFFFF"
            strokeWidth={3}
          />
        </G>
      )}
    </Svg>
  );
}
