import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { themedStyles } from '@/theme/use-theme';

interface ProgressLineProps {
  label: string;
  percent: number;
}

/** Lies along the top edge of its parent. */
export function ProgressLine({ label, percent }: ProgressLineProps): ReactNode {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : 300;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <Animated.View
        style={[styles.done, { width: `${percent}%`, transitionProperty: 'width', transitionDuration }]}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.brandTint },
  done: { height: 4, backgroundColor: colors.brand },
}));
