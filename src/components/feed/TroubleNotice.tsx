import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import type { Trouble } from '@/lib/feed/trouble';

interface TroubleProps {
  trouble: Trouble;
  detail: string;
  onRetry: () => Promise<void>;
}

const ICONS: Record<Trouble, IconName> = {
  offline: 'cloud-offline-outline',
  failing: 'construct-outline',
  busy: 'hourglass-outline',
  broken: 'server-outline',
};

/** Beside posts that can still be read. */
export function TroubleNotice({ trouble, detail, onRetry }: TroubleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone={trouble === 'failing' ? 'warning' : 'muted'}
      icon={ICONS[trouble]}
      title={t(`feed.trouble.${trouble}`)}
      detail={detail}
      action={{ label: t('common.retry'), onPress: () => void onRetry() }}
    />
  );
}

/** In place of the posts, when there are none to show. */
export function TroubleState({ trouble, detail, onRetry }: TroubleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="danger"
      icon={ICONS[trouble]}
      title={t(`feed.trouble.${trouble}`)}
      message={detail}
      action={{ label: t('common.retry'), onPress: () => void onRetry() }}
    />
  );
}
