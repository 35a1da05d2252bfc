import { memo, useLayoutEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

import { DragGuard } from './DragGuard';
import { Icon } from './Icon';

interface SwipeToRemoveProps {
  /** A recycling list may hand the row to another item at any moment. That ends its swipe. */
  itemId: string;
  onRemove: () => void;
  /** A card. It must offer removal another way too, for people who cannot swipe. */
  children: ReactNode;
}

const SLOP = 10;
const COMMIT_DISTANCE = 96;
// Short, so that only a deliberate flick removes.
const FLICK_SECONDS = 0.05;
const SLIDE = { duration: 160 };

export function SwipeToRemove({ itemId, onRemove, children }: SwipeToRemoveProps): ReactNode {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const grabbedId = useSharedValue(itemId);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useLayoutEffect(() => offset.set(0), [itemId, offset]);

  const pan = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .onBegin(() => grabbedId.set(itemId))
    .onUpdate(({ translationX }) => offset.set(grabbedId.get() === itemId ? Math.min(0, translationX) : 0))
    .onEnd(({ velocityX }, wasReleased) => {
      const isFarEnough = offset.get() + velocityX * FLICK_SECONDS < -COMMIT_DISTANCE;
      const removes = wasReleased && isFarEnough && grabbedId.get() === itemId;
      offset.set(
        withTiming(removes ? -width : 0, SLIDE, (finished) => {
          if (finished && removes) scheduleOnRN(onRemove);
        }),
      );
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        <Bin offset={offset} />
        <Animated.View style={slide}>
          <DragGuard>{children}</DragGuard>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const Bin = memo(function Bin({ offset }: { offset: SharedValue<number> }): ReactNode {
  const styles = useStyles();
  // At rest it would show as a red fringe around the card's corners.
  const reveal = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[styles.bin, reveal]}>
      <Icon name="trash-outline" color="danger" />
    </Animated.View>
  );
});

const useStyles = themedStyles(({ colors, space }) => ({
  bin: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.wide,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerTint,
  },
}));
