import type { Board } from '@kkachi/contract/catalogue';
import { MINUTE_MS } from '@kkachi/contract/limits';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { keyByPlace } from '@/components/shared/key-by-place';
import { ListRow } from '@/components/ui/ListRow';
import { PageList } from '@/components/ui/PageList';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useBoardStatusesQuery } from '@/lib/relay/board-statuses';

import { CatalogueRow } from './CatalogueRow';

interface CatalogueListProps {
  /** Each group's boards together. */
  boards: Board[];
  added: Board[];
  onChange: (board: Board, isAdded: boolean) => void;
  onRequest: () => void;
}

export function CatalogueList({ boards, added, onChange, onRequest }: CatalogueListProps): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Board>>(null);
  const { data: statuses } = useBoardStatusesQuery('all', {
    pollingInterval: MINUTE_MS,
    skipPollingIfUnfocused: true,
  });

  function renderBoard({ item: board, index }: { item: Board; index: number }): ReactElement {
    const isFirst = boards[index - 1]?.group !== board.group;
    return (
      <>
        {isFirst && <SectionTitle title={t(`boards.groups.${board.group}`)} />}
        <CatalogueRow
          board={board}
          isAdded={added.includes(board)}
          isFailing={statuses?.[board.id]?.failing ?? false}
          isFirst={isFirst}
          isLast={boards[index + 1]?.group !== board.group}
          onChange={onChange}
        />
      </>
    );
  }

  useEffect(() => list.current?.scrollToTop({ animated: false }), [boards]);

  return (
    <PageList
      ref={list}
      data={boards}
      renderItem={renderBoard}
      keyExtractor={keyByPlace}
      ListFooterComponent={
        <RowGroup>
          <ListRow
            role="link"
            icon="paper-plane-outline"
            label={t('boards.request.title')}
            hint={t('boards.catalogue.missing')}
            onPress={onRequest}
          />
        </RowGroup>
      }
    />
  );
}
