import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { themedStyles } from '@/theme/use-theme';

export function NewPostsLine(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.rule} />
      <Icon name="arrow-up" color="brand" size="caption" />
      <AppText size="caption" weight="semibold" color="brand" centered style={styles.label}>
        {t('feed.newSinceVisit')}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tiny,
    paddingTop: space.tiny,
    paddingBottom: space.medium,
  },
  rule: {
    flexGrow: 1,
    height: 1,
    marginHorizontal: space.tiny,
    opacity: 0.35,
    backgroundColor: colors.brand,
  },
  label: { flexShrink: 1 },
}));
