import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Backup } from '@/lib/backup/backup-format';
import { formatCount } from '@/lib/i18n/format';
import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

export function BackupContents({ backup }: { backup: Backup }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const rows = [
    { name: 'boards', icon: 'albums-outline', count: backup.userBoards.length },
    { name: 'bookmarks', icon: 'bookmark-outline', count: backup.bookmarks.length },
    { name: 'rules', icon: 'notifications-outline', count: backup.alertRules.length },
  ] as const;
  return (
    <>
      <View style={styles.table}>
        {rows.map(({ name, icon, count }) => (
          <View key={name} accessible style={styles.row}>
            <Icon name={icon} color="brand" size={18} />
            <AppText size="label" style={styles.name}>
              {t(`backup.restore.${name}`)}
            </AppText>
            <AppText size="label" weight="bold">
              {formatCount(count)}
            </AppText>
          </View>
        ))}
      </View>
      <AppText size="label" color="muted">
        {t('backup.restore.modes')}
      </AppText>
    </>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  table: {
    gap: space.medium,
    padding: space.medium,
    borderRadius: RADIUS.field,
    backgroundColor: colors.field,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.small },
  name: { flexGrow: 1 },
}));
