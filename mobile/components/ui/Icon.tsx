import Ionicons from '@expo/vector-icons/Ionicons';
import { type ColorName, colors, iconSizes } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

export function Icon({ name, size = 'md', color = 'accent' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={iconSizes[size]} color={colors[color]} />;
}
