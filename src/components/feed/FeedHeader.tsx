import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/shared/BackHeader';
import { HeaderButton, type HeaderBandProps } from '@/components/ui/HeaderBand';
import { feedKey, type FeedSource } from '@/lib/feed/feed-source';
import { selectFeed } from '@/lib/feed/feeds-slice';
import { formatTimeAgo, joinMeta } from '@/lib/i18n/format';
import { useAppSelector } from '@/lib/store/hooks';
import { useNow } from '@/lib/use-now';

interface FeedHeaderProps extends Omit<HeaderBandProps, 'back'> {
  /** The feed whose age follows the subtitle. */
  source?: FeedSource;
  onQuickMenu: () => void;
}

export function FeedHeader({
  subtitle,
  source,
  actions,
  onQuickMenu,
  ...header
}: FeedHeaderProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const fetchedAt = useAppSelector((state) => source && selectFeed(state, feedKey(source), now)?.fetchedAt);
  return (
    <BackHeader
      {...header}
      subtitle={joinMeta(subtitle, fetchedAt && t('feed.updated', { time: formatTimeAgo(fetchedAt, now) }))}
      actions={
        <>
          {actions}
          <HeaderButton icon="swap-horizontal" label={t('feed.quickMenu.title')} onPress={onQuickMenu} />
        </>
      }
    />
  );
}
