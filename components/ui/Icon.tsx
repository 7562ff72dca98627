import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorRole } from '@/constants/colors';
import { useTheme } from '@/providers/ThemeProvider';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
