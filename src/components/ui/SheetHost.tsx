import {
  BottomSheetBackdrop,
  BottomSheetModalProvider,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { themedStyles } from '@/theme/use-theme';

type Stage = 'closed' | 'arriving' | 'open';
type SetStage = Dispatch<SetStateAction<Stage>>;

const FADING_IN = { opacity: 1, transitionProperty: 'opacity', transitionDuration: 200 } as const;
const GONE = { ...FADING_IN, opacity: 0, transitionDuration: 0 };

// The library's index runs from -1, closed, to 0.
const NEARLY_UP = -0.03;

const StageContext = createContext<Stage>('closed');
const SetStageContext = createContext<SetStage | null>(null);

export function useSetSheetStage(): SetStage {
  const setStage = useContext(SetStageContext);
  if (!setStage) throw new Error('A Sheet needs a SheetHost above it');
  return setStage;
}

/** Draws sheets above the screens. A sheet takes several frames to build, so the screens dim without waiting. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [stage, setStage] = useState<Stage>('closed');
  const isCovered = stage !== 'closed';
  return (
    <SetStageContext value={setStage}>
      <StageContext value={stage}>
        <BottomSheetModalProvider>
          <View
            collapsable={false}
            accessibilityElementsHidden={isCovered}
            importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
            style={styles.screens}
          >
            {children}
          </View>
          <Animated.View
            style={[styles.early, stage === 'arriving' ? FADING_IN : [GONE, styles.untouchable]]}
          />
        </BottomSheetModalProvider>
      </StageContext>
    </SetStageContext>
  );
}

/** Takes over the dimming once the sheet is nearly up or has turned back, and from then on follows it. */
export function SheetBackdrop({ style, ...rest }: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  const hasArrived = useContext(StageContext) !== 'arriving';
  const setStage = useSetSheetStage();
  const { animatedIndex, animatedPosition } = rest;
  const takeOver = (): void => setStage((stage) => (stage === 'arriving' ? 'open' : stage));

  useAnimatedReaction(
    () => ({ index: animatedIndex.get(), top: animatedPosition.get() }),
    ({ index, top }, before) => {
      if (!hasArrived && (index > NEARLY_UP || top > (before?.top ?? top))) scheduleOnRN(takeOver);
    },
  );

  return (
    <BottomSheetBackdrop
      {...rest}
      style={[style, hasArrived && styles.scrim]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screens: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  early: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  untouchable: { pointerEvents: 'none' },
}));
