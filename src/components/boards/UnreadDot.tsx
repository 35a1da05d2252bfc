import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

export function UnreadDot(): ReactNode {
  const { t } = useTranslation();
  return <View role="img" aria-label={t('boards.unread')} style={useStyles().dot} />;
}

const useStyles = themedStyles(({ colors }) => ({
  dot: {
    width: 10,
    height: 10,
    marginHorizontal: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
  },
}));
