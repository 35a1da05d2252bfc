import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/theme/measures';
import { tintOf, type Tone } from '@/theme/palette';
import { themedStyles } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status pill that cannot be pressed. */
export function Tag({ label, tone = 'muted', icon }: TagProps): ReactNode {
  const styles = useStyles(tone);
  return (
    <View style={styles.tag}>
      {icon && <Icon name={icon} color={tone} size="caption" />}
      <AppText size="caption" weight="semibold" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }, tone: Tone) => ({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tiny,
    paddingHorizontal: space.small + space.hair,
    paddingVertical: space.tiny,
    borderRadius: RADIUS.card,
    backgroundColor: colors[tintOf(tone)],
  },
  label: { flexShrink: 1 },
}));
