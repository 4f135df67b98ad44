// A decorative Ionicons glyph in a theme colour. The control around it carries the label.
import Ionicons from '@expo/vector-icons/Ionicons';
import { ICON_SIZE, type ColorToken } from '../constants/theme';
import { useColor } from '../hooks/useColor';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorToken;
}

export function Icon({ name, size = 'medium', color = '$text' }: IconProps) {
  return <Ionicons name={name} size={ICON_SIZE[size]} color={useColor(color)} aria-hidden />;
}
