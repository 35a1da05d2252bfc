import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { revealCoveredScreens } from '@/components/shared/covered-screens';
import { goBack } from '@/lib/go-back';
import { themedStyles } from '@/theme/use-theme';

interface EdgeSwipeProps {
  /** The bars slide with the page, but the strip that takes the swipe keeps off their buttons. */
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

const STRIP_WIDTH = 24;
const SLIDE = { duration: 180 };
/** A flick counts for as far as it would coast in this time. */
const COAST_SECONDS = 0.15;

/** A screen that follows a finger from its left edge, and closes. On iOS the navigator does this itself. */
export function EdgeSwipe({ header, footer, children }: EdgeSwipeProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  // A pan's own translation starts only once it is recognised, and would trail the finger.
  const touchedAt = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => () => revealCoveredScreens(false), []);

  const pan = Gesture.Pan()
    .activeOffsetX(8)
    .onBegin(({ absoluteX }) => touchedAt.set(absoluteX))
    .onStart(() => scheduleOnRN(revealCoveredScreens, true))
    .onUpdate(({ absoluteX }) => offset.set(Math.max(0, absoluteX - touchedAt.get())))
    .onEnd(({ velocityX }, wasReleased) => {
      // Android cancels the touch when it takes the swipe for its own Back.
      const closes = wasReleased && offset.get() + velocityX * COAST_SECONDS > width / 3;
      offset.set(
        withTiming(closes ? width : 0, SLIDE, (finished) => {
          if (!finished) return;
          if (closes) scheduleOnRN(goBack);
          else scheduleOnRN(revealCoveredScreens, false);
        }),
      );
    });

  return (
    // iOS's web view makes room for the keyboard by itself.
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={styles.clip}>
      <Animated.View style={[styles.screen, slide]}>
        {header}
        <View style={styles.body}>
          {children}
          {Platform.OS !== 'ios' && (
            <GestureDetector gesture={pan}>
              <View collapsable={false} style={styles.strip} />
            </GestureDetector>
          )}
        </View>
        {footer}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  clip: { flex: 1, overflow: 'hidden' },
  screen: { flex: 1, backgroundColor: colors.page, boxShadow: `0 0 24px ${colors.scrim}` },
  body: { flex: 1 },
  strip: { position: 'absolute', top: 0, bottom: 0, left: 0, width: STRIP_WIDTH },
}));
