import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/shared/BackHeader';
import { HeaderButton, type HeaderBandProps } from '@/components/ui/HeaderBand';
import { formatTimeAgo, joinMeta } from '@/lib/i18n/format';
import { useNow } from '@/lib/use-now';

interface FeedHeaderProps extends Omit<HeaderBandProps, 'back'> {
  fetchedAt?: string | null;
  onQuickMenu: () => void;
}

export function FeedHeader({
  subtitle,
  fetchedAt,
  actions,
  onQuickMenu,
  ...header
}: FeedHeaderProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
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
