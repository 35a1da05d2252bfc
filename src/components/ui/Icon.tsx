import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';

import type { ColorName } from '@/theme/palette';
import type { TypeSize } from '@/theme/typography';
import { themedStyles } from '@/theme/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  /** A number stays fixed; a type size grows with the text that the icon sits beside. */
  size?: number | TypeSize;
}

/** A letter of the icon font, which the launch has loaded. The set's own component would restyle each one. */
export const Icon = memo(function Icon({ name, color = 'muted', size = 22 }: IconProps): ReactNode {
  return (
    <Text aria-hidden allowFontScaling={false} style={useStyles(color, size).glyph}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

const useStyles = themedStyles(({ colors, fit, type }, color: ColorName, size: number | TypeSize) => ({
  glyph: {
    fontFamily: Ionicons.getFontFamily(),
    fontSize: typeof size === 'number' ? fit(size) : Math.round(type(size).fontSize * 1.1),
    color: colors[color],
    userSelect: 'none',
  },
}));
