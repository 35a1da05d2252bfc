import { useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { createTheme } from './create-theme';
import { isCrowded, screenFactor } from './measures';
import type { Scheme } from './palette';
import { combineZoom } from './typography';
import { useSystemFontScale } from './use-system-font-scale';
import { ThemeContext } from './use-theme';

interface ThemeScopeProps {
  choice: Scheme | 'system';
  textScale: number;
  children: ReactNode;
}

export function ThemeScope({ choice, textScale, children }: ThemeScopeProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const systemFontScale = useSystemFontScale();
  const { width } = useWindowDimensions();
  const scheme = choice === 'system' ? systemScheme : choice;

  const theme = useMemo(() => {
    const zoom = combineZoom(textScale, systemFontScale);
    return createTheme({
      scheme,
      zoom,
      factor: screenFactor(width),
      crowded: isCrowded(width, zoom.content),
    });
  }, [scheme, textScale, systemFontScale, width]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
