import type { Board } from '@kkachi/contract/catalogue';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SiteBadge } from '@/components/shared/SiteBadge';
import { ListRow } from '@/components/ui/ListRow';
import { TintedSquare } from '@/components/ui/TintedSquare';
import { boardCaption } from '@/lib/boards/board-caption';

type RowProps = Omit<ComponentProps<typeof ListRow>, 'label'> & { badgeSize?: number };

export function BoardRow({
  board,
  isFailing,
  badgeSize,
  ...row
}: RowProps & { board: Board; isFailing?: boolean }): ReactNode {
  // Draws the row again when the language changes.
  useTranslation();
  return (
    <ListRow
      label={board.name}
      hint={boardCaption(board, isFailing)}
      leading={<SiteBadge siteId={board.siteId} size={badgeSize} />}
      {...row}
    />
  );
}

export function AllDealsRow({
  boardCount,
  badgeSize = 48,
  ...row
}: RowProps & { boardCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      label={t('boards.allDeals.title')}
      hint={t('boards.allDeals.caption', { count: boardCount })}
      leading={<TintedSquare icon="flame" tone="hot" size={badgeSize} />}
      {...row}
    />
  );
}
