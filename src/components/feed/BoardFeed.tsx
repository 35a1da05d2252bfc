import type { Board } from '@kkachi/contract/catalogue';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { HeaderButton } from '@/components/ui/HeaderBand';
import { useFeed } from '@/lib/feed/use-feed';
import { useLastVisit } from '@/lib/feed/use-last-visit';
import { siteLabel } from '@/lib/i18n/site-label';

import { FeedBody } from './FeedBody';
import { FeedHeader } from './FeedHeader';

interface BoardFeedProps {
  board: Board;
  onQuickMenu: () => void;
}

export const BoardFeed = memo(function BoardFeed({ board, onQuickMenu }: BoardFeedProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FeedHeader
        title={board.name}
        subtitle={siteLabel(board.siteId)}
        source={{ kind: 'board', boardId: board.id }}
        onQuickMenu={onQuickMenu}
        actions={
          board.searchable && (
            <HeaderButton
              icon="search"
              label={t('feed.search.title')}
              onPress={() => router.navigate(`/board/${board.id}/search`)}
            />
          )
        }
      />
      <AfterFirstFrame>
        <BoardPosts boardId={board.id} />
      </AfterFirstFrame>
    </>
  );
});

function BoardPosts({ boardId }: { boardId: string }): ReactNode {
  const { t } = useTranslation();
  const handle = useFeed({ kind: 'board', boardId });
  return (
    <FeedBody
      handle={handle}
      lastSeen={useLastVisit(boardId, handle.feed)}
      empty={{ icon: 'reader-outline', title: t('feed.empty.title'), message: t('feed.empty.message') }}
    />
  );
}
