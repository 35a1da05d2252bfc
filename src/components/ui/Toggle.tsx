import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const KNOB = 22;
const TRAVEL = 20;
const INSET = 3;

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <ToggleTrack isOn={isOn} />
    </Touchable>
  );
}

/** The picture alone, for a row that is itself the switch. */
export function ToggleTrack({ isOn }: Pick<ToggleProps, 'isOn'>): ReactNode {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : 140;
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[
          styles.knob,
          {
            transform: [{ translateX: isOn ? TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration,
          },
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  track: {
    width: KNOB + TRAVEL + 2 * INSET,
    padding: INSET,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  trackOn: { backgroundColor: colors.brand },
  knob: { width: KNOB, height: KNOB, borderRadius: RADIUS.pill, backgroundColor: colors.onBrand },
}));
