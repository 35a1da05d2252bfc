import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Button, type Action, type ButtonKind } from './Button';

interface DialogProps {
  title: string;
  message?: string;
  choices?: (Action & { kind?: ButtonKind; busy?: boolean })[];
  /** The way out that changes nothing. Android's Back and Escape take it too. */
  dismiss: Action;
  children?: ReactNode;
}

/** A question over the screen, shown for as long as it is rendered. */
export function Dialog({ title, message, choices = [], dismiss, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={() => dismiss.onPress()}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.centre}
        keyboardShouldPersistTaps="handled"
      >
        {/* It takes a browser's focus, which would otherwise land on the first choice, however destructive. */}
        <View tabIndex={-1} style={[styles.panel, { marginTop: top, marginBottom: bottom }]}>
          <AppText role="heading" aria-level={2} size="title" weight="bold">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText size="label" color="muted">
              {message}
            </AppText>
          )}
          {children}
          <View style={styles.choices}>
            {choices.map((choice) => (
              <Button key={choice.label} {...choice} />
            ))}
            <Button kind={choices.length > 0 ? 'plain' : 'tinted'} {...dismiss} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, space, crowded }) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: crowded ? space.medium : space.wide,
  },
  panel: {
    width: '100%',
    maxWidth: 400,
    gap: space.small,
    padding: crowded ? space.large : space.wide,
    paddingBottom: space.large,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  choices: { gap: space.small, marginTop: space.medium },
}));
