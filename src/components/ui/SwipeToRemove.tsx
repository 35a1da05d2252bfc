import { useRef, type ReactNode } from 'react';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

import { DragGuard } from './DragGuard';
import { Icon } from './Icon';

interface SwipeToRemoveProps {
  onRemove: () => void;
  /** A card. It must offer removal another way too, for people who cannot swipe. */
  children: ReactNode;
}

const COMMIT_DISTANCE = 96;

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactNode {
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);

  function remove(): void {
    onRemove();
    // A recycling list hands this row to another item.
    row.current?.reset();
  }

  return (
    <ReanimatedSwipeable
      ref={row}
      rightThreshold={COMMIT_DISTANCE}
      overshootRight={false}
      onSwipeableOpen={remove}
      renderRightActions={(progress) => <Bin progress={progress} />}
      containerStyle={styles.row}
    >
      <DragGuard>{children}</DragGuard>
    </ReanimatedSwipeable>
  );
}

function Bin({ progress }: { progress: SharedValue<number> }): ReactNode {
  const styles = useStyles();
  // At rest it would show as a red fringe around the card's corners.
  const reveal = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[styles.bin, reveal]}>
      <Icon name="trash-outline" color="danger" />
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  // The default would cut off the card's shadow.
  row: { overflow: 'visible' },
  bin: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.wide,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerTint,
  },
}));
