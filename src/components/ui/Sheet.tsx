import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from 'expo-router/react-navigation';
import { memo, useContext, useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

import { AppText } from './AppText';
import { FocusTrap } from './FocusTrap';
import { IconButton } from './IconButton';
import { SheetBackdrop } from './SheetHost';
import { useAndroidBack } from './use-android-back';
import { useContentStyle } from './use-content-style';
import { useSheetModal } from './use-sheet-modal';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  closeLabel: string;
  /** Drawn above the navigator, so it cannot use the hooks of the screen that opened it. */
  children: ReactNode;
}

/** Costs its screen nothing until it is first opened. */
export function Sheet(props: SheetProps): ReactNode {
  const [wasOpened, setWasOpened] = useState(props.isOpen);
  if (props.isOpen && !wasOpened) setWasOpened(true);
  return wasOpened && <SheetModal {...props} />;
}

function SheetModal({ isOpen, onClose, title, subtitle, closeLabel, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const content = useContentStyle();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modal = useSheetModal(isOpen, onClose);
  useAndroidBack(isOpen, onClose);

  // A tapped notification or a link opens its screen under the sheet.
  const navigation = useContext(NavigationContext);
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => onClose()) : undefined),
    [isOpen, navigation, onClose],
  );

  return (
    <StillWhileClosing isOpen={isOpen}>
      <BottomSheetModal
        {...modal}
        maxDynamicContentSize={(height - top) * 0.88}
        backdropComponent={SheetBackdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        // By default the whole sheet is one element, and a screen reader cannot reach its rows.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <FocusTrap onEscape={onClose}>
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              onAccessibilityEscape={onClose}
              style={[content, styles.body]}
            >
              <View style={styles.heading}>
                <AppText role="heading" aria-level={2} size="title" weight="bold" style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" label={closeLabel} onPress={() => onClose()} style={styles.close} />
              </View>
              {subtitle !== undefined && (
                <AppText size="label" color="muted" style={styles.subtitle}>
                  {subtitle}
                </AppText>
              )}
              {children}
            </View>
          </FocusTrap>
        </BottomSheetScrollView>
      </BottomSheetModal>
    </StillWhileClosing>
  );
}

/** Drawing the sheet again would only delay the slide. */
const StillWhileClosing = memo(
  function StillWhileClosing({ children }: Pick<SheetProps, 'isOpen' | 'children'>): ReactNode {
    return children;
  },
  (_before, { isOpen }) => !isOpen,
);

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles(({ colors, space }) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 44,
    height: 4,
    alignSelf: 'center',
    marginVertical: space.small,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  body: { paddingTop: 0 },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  close: { marginRight: -space.small },
  subtitle: { marginBottom: space.small },
}));
