import type { Board } from '@kkachi/contract/catalogue';
import { router } from 'expo-router';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Divider } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { afterNextFrame } from '@/lib/after-next-frame';
import { selectBoards, selectDealBoards } from '@/lib/boards/boards-slice';
import { useBoardActivity } from '@/lib/boards/use-board-activity';
import { ALL_DEALS } from '@/lib/feed/feed-source';
import { useAppSelector } from '@/lib/store/hooks';

import { AllDealsRow, BoardRow } from './BoardRow';
import { UnreadDot } from './UnreadDot';
import { useScreenfulFirst } from './use-screenful-first';

interface ChoicesProps {
  currentId: string;
  onChoose: (listId: string) => void;
}

interface QuickMenuProps extends ChoicesProps {
  isOpen: boolean;
  onClose: () => void;
}

interface BoardChoiceProps extends Pick<ChoicesProps, 'onChoose'> {
  board: Board;
  isCurrent: boolean;
  isUnread: boolean;
  isFailing: boolean;
}

const TICK = <Icon name="checkmark-circle" color="brand" />;

export function QuickMenu({ isOpen, onClose, ...choices }: QuickMenuProps): ReactNode {
  const { t } = useTranslation();

  function addBoards(): void {
    onClose();
    router.navigate('/catalogue');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('feed.quickMenu.title')} closeLabel={t('common.close')}>
      <Choices {...choices} />
      <Divider />
      <ListRow icon="add" tone="muted" label={t('boards.add')} onPress={addBoards} />
    </Sheet>
  );
}

function Choices({ currentId: openedOn, onChoose: jumpTo }: ChoicesProps): ReactNode {
  const { t } = useTranslation();
  // The tick answers the tap, and stays put while the sheet closes.
  const [currentId, tick] = useState(openedOn);
  const onChoose = useCallback(
    (listId: string) => {
      tick(listId);
      void afterNextFrame().then(() => jumpTo(listId));
    },
    [jumpTo],
  );
  const boards = useScreenfulFirst(useAppSelector(selectBoards));
  const dealBoards = useAppSelector(selectDealBoards);
  const { unreadIds, failingIds } = useBoardActivity(true);
  return (
    <View role="radiogroup" aria-label={t('boards.yours')}>
      {dealBoards.length > 0 && (
        <AllDealsRow
          role="radio"
          aria-checked={currentId === ALL_DEALS}
          boardCount={dealBoards.length}
          badgeSize={40}
          trailing={currentId === ALL_DEALS && TICK}
          onPress={() => onChoose(ALL_DEALS)}
        />
      )}
      {boards.map((board) => (
        <BoardChoice
          key={board.id}
          board={board}
          isCurrent={board.id === currentId}
          isUnread={unreadIds.includes(board.id)}
          isFailing={failingIds.includes(board.id)}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
}

const BoardChoice = memo(function BoardChoice({
  board,
  isCurrent,
  isUnread,
  isFailing,
  onChoose,
}: BoardChoiceProps): ReactNode {
  return (
    <BoardRow
      role="radio"
      aria-checked={isCurrent}
      board={board}
      isFailing={isFailing}
      badgeSize={40}
      trailing={isCurrent ? TICK : isUnread && <UnreadDot />}
      onPress={() => onChoose(board.id)}
    />
  );
});
