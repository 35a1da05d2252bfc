import type { Board } from '@kkachi/contract/catalogue';
import { router } from 'expo-router';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { PageScroll } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import { selectDealBoards } from '@/lib/boards/boards-slice';
import { useBoardActivity } from '@/lib/boards/use-board-activity';
import { DEAL_ORDERS, orderDeals, type DealOrder } from '@/lib/feed/deal-order';
import { feedKey, type FeedSource } from '@/lib/feed/feed-source';
import { dealOrderChosen, placeChanged } from '@/lib/feed/feeds-slice';
import { useFeed } from '@/lib/feed/use-feed';
import { siteLabel } from '@/lib/i18n/site-label';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { useIsInView } from '@/lib/use-is-in-view';
import { useShownAhead } from '@/lib/use-shown-ahead';

import { FeedBody } from './FeedBody';
import { FeedHeader } from './FeedHeader';

interface AllDealsFeedProps {
  onQuickMenu: () => void;
}

interface DealPostsProps {
  source: FeedSource;
  boards: Board[];
  order: DealOrder;
}

export const AllDealsFeed = memo(function AllDealsFeed({ onQuickMenu }: AllDealsFeedProps): ReactNode {
  const { t } = useTranslation();
  const boards = useAppSelector(selectDealBoards);
  if (boards.length > 0) {
    return <MergedDeals key={boards.map(({ id }) => id).join()} boards={boards} onQuickMenu={onQuickMenu} />;
  }
  return (
    <>
      <FeedHeader
        title={t('boards.allDeals.title')}
        subtitle={t('feed.deals.period')}
        onQuickMenu={onQuickMenu}
      />
      <PageScroll>
        <EmptyState
          icon="flame-outline"
          tone="hot"
          title={t('feed.deals.noBoards.title')}
          message={t('feed.deals.noBoards.message')}
          action={{ label: t('boards.add'), onPress: () => router.navigate('/catalogue') }}
        />
      </PageScroll>
    </>
  );
});

function MergedDeals({ boards, onQuickMenu }: AllDealsFeedProps & { boards: Board[] }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const order = useAppSelector((state) => state.feeds.dealOrder);
  const source: FeedSource = { kind: 'deals', boardIds: boards.map(({ id }) => id).sort() };
  const [shownOrder, chooseOrder] = useShownAhead(order, reorder);

  function reorder(chosen: DealOrder): void {
    if (chosen === order) return;
    dispatch(placeChanged({ key: feedKey(source), place: null }));
    dispatch(dealOrderChosen(chosen));
  }

  return (
    <>
      <FeedHeader
        title={t('boards.allDeals.title')}
        subtitle={t('feed.deals.period')}
        source={source}
        onQuickMenu={onQuickMenu}
      >
        <Segments
          place="header"
          label={t('feed.deals.order')}
          options={DEAL_ORDERS.map((value) => ({ value, label: t(`feed.deals.${value}`) }))}
          value={shownOrder}
          onChange={chooseOrder}
        />
      </FeedHeader>
      <AfterFirstFrame>
        <DealPosts source={source} boards={boards} order={order} />
      </AfterFirstFrame>
    </>
  );
}

function DealPosts({ source, boards, order }: DealPostsProps): ReactNode {
  const { t } = useTranslation();
  const handle = useFeed(source);
  const items = useMemo(() => orderDeals(handle.feed.items, order), [handle.feed.items, order]);
  const { failingIds } = useBoardActivity(useIsInView());
  const failingSites = new Set(
    boards.filter(({ id }) => failingIds.includes(id)).map(({ siteId }) => siteLabel(siteId)),
  );
  return (
    <FeedBody
      key={order}
      handle={handle}
      items={items}
      notice={
        failingSites.size > 0 && (
          <Notice
            tone="warning"
            icon="construct-outline"
            title={t('feed.deals.failing', { sites: [...failingSites].join(', ') })}
          />
        )
      }
      empty={{
        icon: 'flame-outline',
        tone: 'hot',
        title: t('feed.deals.empty.title'),
        message: t('feed.deals.empty.message'),
      }}
    />
  );
}
