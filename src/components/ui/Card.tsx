import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends ViewProps, Pick<TouchableProps, 'onPress' | 'onLongPress'> {
  /** Tighter padding, for feeds. */
  dense?: boolean;
  /** The brand tint, for something unread. */
  tinted?: boolean;
}

export function Card({ dense = false, tinted = false, style, ...rest }: CardProps): ReactNode {
  const styles = useStyles();
  const Surface = rest.onPress ? Touchable : View;
  return <Surface style={[styles.card, dense && styles.dense, tinted && styles.tinted, style]} {...rest} />;
}

const useStyles = themedStyles(({ colors, space, shadows }) => ({
  card: {
    padding: space.large,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  dense: { padding: space.medium },
  tinted: { backgroundColor: colors.brandTint },
}));
