import { findBoard } from '@kkachi/contract/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLinkActions } from '@/components/post/use-link-actions';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { listIdOf, type FeedSource } from '@/lib/feed/feed-source';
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
export function TroubleState({
  trouble,
  source,
  onRetry,
}: Omit<TroubleProps, 'detail'> & { source: FeedSource }): ReactNode {
  const { t } = useTranslation();
  const { openOutside } = useLinkActions();
  // A site that turns the relay away may still let a phone in.
  const board = trouble === 'failing' && findBoard(listIdOf(source));
  return (
    <EmptyState
      tone="danger"
      icon={ICONS[trouble]}
      title={t(`feed.trouble.${trouble}`)}
      message={t(source.kind === 'search' ? 'feed.trouble.noResults' : 'feed.trouble.noPosts')}
      action={{ label: t('common.retry'), onPress: () => void onRetry() }}
    >
      {board && (
        <Button kind="plain" label={t('feed.trouble.openSite')} onPress={() => openOutside(board.url)} />
      )}
    </EmptyState>
  );
}
