import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ShieldState } from '@/lib/post/shield-state';
import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

import { SHIELD_LOOKS } from './shield-look';

interface ShieldButtonProps {
  state: ShieldState;
  count: number;
  onPress: () => void;
}

export function ShieldButton({ state, count, onPress }: ShieldButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('post.shield.button', { state: t(`post.shield.${state}`, { count }) })}
      onPress={() => onPress()}
      style={styles.pill}
    >
      <Icon name={SHIELD_LOOKS[state].icon} color="onHeader" size={20} />
      {count > 0 && (
        <AppText size="label" weight="bold" color="onHeader" chrome>
          {count > 99 ? '99+' : count}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tiny,
    paddingHorizontal: space.medium,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerTile,
  },
}));
