import { findBoard } from '@kkachi/contract/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLinkActions } from '@/components/post/use-link-actions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import type { FeedHandle } from '@/lib/feed/use-feed';
import type { Paging } from '@/lib/feed/use-paging';
import { siteLabel } from '@/lib/i18n/site-label';
import { themedStyles } from '@/theme/use-theme';

import { TroubleNotice } from './TroubleNotice';

interface FeedFooterProps {
  handle: FeedHandle;
  paging: Paging;
}

export function FeedFooter({ handle: { source, feed, loadMore }, paging }: FeedFooterProps): ReactNode {
  const { t } = useTranslation();
  const { openOutside } = useLinkActions();

  if (feed.paging.trouble) {
    return (
      <TroubleNotice trouble={feed.paging.trouble} detail={t('feed.trouble.atEnd')} onRetry={loadMore} />
    );
  }
  if (feed.paging.isRunning) return <SkeletonRows label={t('common.loading')} count={1} />;
  const hasOnlyCache = feed.page === 0 && feed.refresh.trouble !== null;
  if (feed.hasMore && !hasOnlyCache) {
    return paging.isPaused && <Button kind="tinted" label={t('feed.loadMore')} onPress={paging.carryOn} />;
  }
  if (source.kind === 'deals') return !hasOnlyCache && <FeedNote text={t('feed.deals.end')} />;

  const board = findBoard(source.boardId);
  if (source.kind === 'search' || !board) return null;
  return (
    <RowGroup>
      <ListRow
        role="link"
        icon="open-outline"
        label={t('feed.moreOnSite')}
        hint={t('feed.moreOnSiteHint', { site: siteLabel(board.siteId) })}
        onPress={() => openOutside(board.url)}
      />
    </RowGroup>
  );
}

export function FeedNote({ text }: { text: string }): ReactNode {
  return (
    <AppText size="label" color="muted" centered style={useStyles().note}>
      {text}
    </AppText>
  );
}

const useStyles = themedStyles(({ space }) => ({ note: { paddingVertical: space.large } }));
