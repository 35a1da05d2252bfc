import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/theme/measures';
import { tintOf, type Tone } from '@/theme/palette';
import { themedStyles } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
}

// In dark, the brand tint alone is lost on a field.
const EDGE_ALPHA = '26';

/** A pill to press. It is drawn 36 high inside a full touch target, so rows need no vertical gap. */
export function Chip({ label, tone = 'brand', icon, trailingIcon, style, ...rest }: ChipProps): ReactNode {
  const styles = useStyles(tone);
  return (
    <Touchable style={[styles.target, style]} {...rest}>
      <View style={styles.pill}>
        {icon && <Icon name={icon} color={tone} size="label" />}
        <AppText size="label" weight="semibold" color={tone} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} color={tone} size="label" />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, space }, tone: Tone) => ({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: 4 },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tiny,
    paddingHorizontal: space.medium - 1,
    borderWidth: 1,
    borderColor: colors[tone] + EDGE_ALPHA,
    paddingVertical: space.tiny,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors[tintOf(tone)],
  },
  label: { flexShrink: 1 },
}));
