import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, RADIUS } from '@/theme/measures';
import type { ColorName } from '@/theme/palette';
import { themedStyles, useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ButtonKind = 'primary' | 'tinted' | 'plain' | 'danger';

/** Something a person can do, wherever it is offered: a button, a notice, a toast. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  kind?: ButtonKind;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** In a bar that does not scroll. */
  chrome?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LOOKS: Record<ButtonKind | 'disabled', { fill?: ColorName; ink: ColorName }> = {
  primary: { fill: 'brand', ink: 'onBrand' },
  tinted: { fill: 'brandTint', ink: 'brand' },
  plain: { ink: 'muted' },
  danger: { fill: 'dangerTint', ink: 'danger' },
  disabled: { fill: 'line', ink: 'muted' },
};

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  busy,
  chrome,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fill, ink } = LOOKS[disabled ? 'disabled' : kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        fill === 'brand' && styles.raised,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={20} />
      )}
      <AppText weight="bold" color={ink} chrome={chrome} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ space, shadows }) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.wide,
    paddingVertical: space.small,
    borderRadius: RADIUS.sheet,
  },
  raised: { boxShadow: shadows.button },
  label: { flexShrink: 1 },
}));
