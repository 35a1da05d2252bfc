import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/theme/measures';
import { tintOf, type Tone } from '@/theme/palette';
import { themedStyles, useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
  /** Further choices, under the main one. */
  children?: ReactNode;
}

/** Fills the room it is given. Put it in something that scrolls, for the sake of large text. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'brand',
  action,
  children,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={[styles.circle, { backgroundColor: colors[tintOf(tone)] }]}>
        <Icon name={icon} color={tone} size={34} />
      </View>
      <AppText role="heading" aria-level={2} size="title" weight="bold" centered>
        {title}
      </AppText>
      <AppText size="label" color="muted" centered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ space, fit, zoom }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingVertical: space.wide,
    paddingHorizontal: space.small,
  },
  circle: {
    width: fit(80),
    height: fit(80),
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.small,
    borderRadius: RADIUS.pill,
  },
  message: { width: '100%', maxWidth: fit(280) * zoom.content },
  actions: { maxWidth: '100%', gap: space.small, marginTop: space.medium },
}));
