import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { joinMeta } from '@/lib/i18n/format';
import { usePushPermission } from '@/lib/push/use-push-permission';
import { useTheme } from '@/theme/use-theme';

export function PermissionRow(): ReactNode {
  const { t } = useTranslation();
  const { crowded } = useTheme();
  const { status, change } = usePushPermission();
  const row = {
    icon: 'notifications-outline',
    label: t('settings.notifications.label'),
    onPress: change ?? undefined,
  } as const;
  if (status === 'unknown') return <ListRow {...row} />;

  const isAllowed = status === 'granted';
  const state = t(isAllowed ? 'settings.notifications.allowed' : 'settings.notifications.off');
  const hint = isAllowed ? undefined : t('settings.notifications.offHint');
  return crowded ? (
    <ListRow {...row} hint={joinMeta(state, hint)} />
  ) : (
    <ListRow {...row} hint={hint} trailing={<Tag label={state} tone={isAllowed ? 'good' : 'warning'} />} />
  );
}
