import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/palette';
import type { TypeSize } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  /** A number stays fixed; a type size grows with the text that the icon sits beside. */
  size?: number | TypeSize;
}

export function Icon({ name, color = 'muted', size = 22 }: IconProps): ReactNode {
  const theme = useTheme();
  const points = typeof size === 'number' ? theme.fit(size) : Math.round(theme.type(size).fontSize * 1.1);
  return <Ionicons aria-hidden name={name} size={points} color={theme.colors[color]} />;
}
