import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/theme/measures';
import type { ColorName } from '@/theme/palette';
import { useTheme } from '@/theme/use-theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
  fill?: ColorName;
}

export function IconButton({
  icon,
  label,
  color = 'muted',
  fill,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        rest.disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  disabled: { opacity: 0.4 },
});
