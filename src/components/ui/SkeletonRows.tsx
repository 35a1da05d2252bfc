import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

import { Card } from './Card';

interface SkeletonRowsProps {
  /** What a screen reader says. */
  label: string;
  count?: number;
}

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

export function SkeletonRows({ label, count = 7 }: SkeletonRowsProps): ReactNode {
  const styles = useStyles();
  const isStill = useReducedMotion();
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[styles.list, !isStill && PULSE]}>
      {Array.from({ length: count }, (_, row) => (
        <Card key={row} dense style={styles.row}>
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, { width: row % 2 ? '55%' : '75%' }]} />
            <View style={[styles.line, styles.meta]} />
          </View>
          <View style={styles.picture} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors, space, fit }) => ({
  list: { gap: space.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
  lines: { flex: 1, gap: space.small },
  line: { height: 14, borderRadius: RADIUS.small, backgroundColor: colors.line },
  meta: { width: '35%', height: 10 },
  picture: { width: fit(64), height: fit(64), borderRadius: RADIUS.field, backgroundColor: colors.line },
}));
