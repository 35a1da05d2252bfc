import { memo, type ReactNode } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { FONT_FAMILIES, type FontWeight, type TypeSize } from '@/theme/typography';
import { themedStyles, useTheme } from '@/theme/use-theme';

interface TextSpanProps extends TextProps {
  weight?: FontWeight;
  color?: ColorName;
}

interface AppTextProps extends TextSpanProps {
  size?: TypeSize;
  /** Text in a header or bar, which grows only as far as the bar can afford. */
  chrome?: boolean;
  centered?: boolean;
}

/** All text in the app. The theme has already applied the phone's font scale, so it is off here. */
export const AppText = memo(function AppText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  chrome = false,
  centered = false,
  style,
  ...rest
}: AppTextProps): ReactNode {
  const styles = useStyles(size, weight, color, chrome, centered);
  return (
    <Text
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[styles.text, style]}
      {...rest}
    />
  );
});

/** A run inside `AppText` that changes only what it names. */
export function TextSpan({ weight, color, style, ...rest }: TextSpanProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      allowFontScaling={false}
      style={[weight && { fontFamily: FONT_FAMILIES[weight] }, color && { color: colors[color] }, style]}
      {...rest}
    />
  );
}

// Browsers break Korean between any two syllables unless told to keep words whole.
const wholeWords = Platform.select({ web: { wordBreak: 'keep-all', overflowWrap: 'anywhere' } as TextStyle });

const useStyles = themedStyles(
  (
    { colors, type },
    size: TypeSize,
    weight: FontWeight,
    color: ColorName,
    chrome: boolean,
    centered: boolean,
  ) => ({
    text: {
      ...wholeWords,
      ...type(size, chrome ? 'chrome' : 'content'),
      fontFamily: FONT_FAMILIES[weight],
      color: colors[color],
      textAlign: centered ? 'center' : undefined,
    },
  }),
);
