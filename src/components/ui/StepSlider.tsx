import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '@/theme/measures';
import { themedStyles, useTheme } from '@/theme/use-theme';

interface StepSliderProps {
  label: string;
  valueText: string;
  steps: number;
  /** From 0. */
  step: number;
  onChange: (step: number) => void;
}

const THUMB = 20;
const STOP = 10;

export function StepSlider({ label, valueText, steps, step, onChange }: StepSliderProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    // The platform sliders speak a percentage of their length, and the web one no value at all.
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={steps}
      aria-valuenow={step + 1}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(step + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      style={styles.slider}
    >
      <View style={styles.stops}>
        {Array.from({ length: steps }, (_, stop) => (
          <View key={stop} style={[styles.stop, stop <= step && styles.passed]} />
        ))}
      </View>
      <View aria-hidden>
        {/* Counted from 1, because the library takes a value of 0 for none and leaves the thumb. */}
        <Slider
          tapToSeek
          step={1}
          minimumValue={1}
          maximumValue={steps}
          value={step + 1}
          onValueChange={(value) => onChange(value - 1)}
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.brand}
          thumbSize={THUMB}
          style={styles.track}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  slider: { flex: 1 },
  track: { height: TOUCH_TARGET },
  stops: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: (THUMB - STOP) / 2,
  },
  stop: { width: STOP, height: STOP, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  passed: { backgroundColor: colors.brand },
}));
