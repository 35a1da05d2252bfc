import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_MAX_WIDTH } from '@/theme/measures';
import { useTheme } from '@/theme/use-theme';

interface ContentStyle {
  paddingHorizontal: number;
  paddingTop: number;
  paddingBottom: number;
}

/** Padding for a list or bar: centres it on wide screens and keeps its end clear of the home bar. */
export function useContentStyle(): ContentStyle {
  const { space } = useTheme();
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      paddingHorizontal: Math.max(space.large, (width - CONTENT_MAX_WIDTH) / 2),
      paddingTop: space.medium,
      paddingBottom: space.large + bottom,
    }),
    [space, width, bottom],
  );
}
