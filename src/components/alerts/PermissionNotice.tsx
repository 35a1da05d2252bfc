import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { usePushPermission } from '@/lib/push/use-push-permission';
import { themedStyles } from '@/theme/use-theme';

/** Says why before the system asks, since it may ask only once, and says so when the answer was no. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, change } = usePushPermission();

  if (status === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        title={t('alerts.permission.off')}
        detail={t(change ? 'alerts.permission.offDetail' : 'alerts.permission.offInBrowser')}
        action={change ? { label: t('alerts.permission.fix'), onPress: change } : undefined}
      />
    );
  }
  if (status !== 'unasked' || !change) return null;

  return (
    <Card tinted style={styles.card}>
      <View style={styles.heading}>
        <Icon name="notifications" color="brand" />
        <AppText weight="bold" style={styles.title}>
          {t('alerts.permission.title')}
        </AppText>
      </View>
      <AppText size="label" color="muted">
        {t('alerts.permission.message')}
      </AppText>
      <Button label={t('alerts.permission.allow')} onPress={change} style={styles.button} />
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { gap: space.small },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  title: { flex: 1 },
  button: { marginTop: space.tiny },
}));
