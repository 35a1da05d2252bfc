import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tag } from '@/components/ui/Tag';
import { formatCount } from '@/lib/i18n/format';
import type { Stopped } from '@/lib/post/session/session';
import { themedStyles } from '@/theme/use-theme';

export function StoppedHosts({ total, hosts }: Stopped): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const unlisted = hosts.reduce((rest, { count }) => rest - count, total);
  const rows = unlisted > 0 ? [...hosts, { host: t('post.shield.otherHosts'), count: unlisted }] : hosts;
  return (
    <View style={styles.column}>
      <Divider />
      <SectionTitle title={t('post.shield.hosts')} />
      <View role="list" style={styles.column}>
        {rows.map(({ host, count }) => (
          <View key={host} accessible role="listitem" style={styles.row}>
            <AppText size="label" style={styles.host}>
              {host}
            </AppText>
            <Tag label={formatCount(count)} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  column: { gap: space.small + space.hair },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
  host: { flex: 1 },
}));
