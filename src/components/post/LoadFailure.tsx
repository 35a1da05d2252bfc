import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { PageScroll } from '@/components/ui/Page';
import type { Failure } from '@/lib/post/session/session';

interface LoadFailureProps {
  failure: Failure;
  onRetry: () => void;
}

const ICONS: Record<Failure, IconName> = {
  unreachable: 'cloud-offline-outline',
  refused: 'alert-circle-outline',
  elsewhere: 'exit-outline',
  unstable: 'sync-outline',
};

export function LoadFailure({ failure, onRetry }: LoadFailureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PageScroll>
      <EmptyState
        icon={ICONS[failure]}
        tone="danger"
        title={t('post.failed.title')}
        message={t(`post.failed.${failure}`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </PageScroll>
  );
}
