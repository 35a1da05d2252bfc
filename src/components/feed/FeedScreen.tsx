import { findBoard } from '@kkachi/contract/catalogue';
import { router } from 'expo-router';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';

import { QuickMenu } from '@/components/boards/QuickMenu';
import { Page } from '@/components/ui/Page';

import { AllDealsFeed } from './AllDealsFeed';
import { BoardFeed } from './BoardFeed';

/** A board or All deals. The Quick menu swaps one for another in place, so Back always leads to Boards. */
export function FeedScreen({ listId }: { listId: string }): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = useCallback(() => setIsMenuOpen(true), []);
  const jumpTo = useCallback((boardId: string) => {
    setIsMenuOpen(false);
    router.setParams({ boardId });
  }, []);

  // The menu starts to close before one feed is swapped for the other.
  const shownId = useDeferredValue(listId);
  const board = findBoard(shownId);
  return (
    <Page>
      {board ? (
        <BoardFeed key={board.id} board={board} onQuickMenu={openMenu} />
      ) : (
        <AllDealsFeed onQuickMenu={openMenu} />
      )}
      <QuickMenu
        isOpen={isMenuOpen}
        currentId={listId}
        onChoose={jumpTo}
        onClose={() => setIsMenuOpen(false)}
      />
    </Page>
  );
}
