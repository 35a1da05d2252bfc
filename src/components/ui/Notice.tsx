import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/theme/measures';
import { tintOf, type Tone } from '@/theme/palette';
import { themedStyles, useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

interface NoticeProps {
  /** `danger` only with nothing to show, `warning` for something to act on, `muted` over cached data. */
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  action?: Action;
}

export function Notice({ tone, icon, title, detail, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  // The muted tint is too close to the page to show on it.
  const fill = colors[tone === 'muted' ? 'line' : tintOf(tone)];
  return (
    <View role="status" aria-live="polite" style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} color={tone} size={20} />
      <View style={styles.content}>
        <View style={styles.words}>
          <AppText size="label" weight="semibold" color={tone}>
            {title}
          </AppText>
          {detail !== undefined && (
            <AppText size="caption" color={tone}>
              {detail}
            </AppText>
          )}
        </View>
        {action && <TextButton {...action} color={tone === 'muted' ? 'brand' : tone} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ space, crowded }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: space.large,
    borderRadius: RADIUS.card,
  },
  content: {
    flex: 1,
    flexDirection: crowded ? 'column' : 'row',
    alignItems: crowded ? 'flex-start' : 'center',
    columnGap: space.medium,
  },
  words: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', gap: space.hair, paddingVertical: space.medium },
}));
