import type { Board } from '@kkachi/contract/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { boardCaption } from '@/lib/boards/board-caption';

import type { BoardEdits } from './use-board-edits';

interface BoardOptionsProps {
  board: Board;
  position: number;
  count: number;
  edits: BoardEdits;
  isOpen: boolean;
  onClose: () => void;
}

export function BoardOptions({
  board,
  position,
  count,
  edits,
  isOpen,
  onClose,
}: BoardOptionsProps): ReactNode {
  const { t } = useTranslation();
  const moves = [
    { name: 'toTop', icon: 'push-outline', to: 0, isOffered: position > 1 },
    { name: 'up', icon: 'arrow-up', to: position - 1, isOffered: position > 0 },
    { name: 'down', icon: 'arrow-down', to: position + 1, isOffered: position < count - 1 },
  ] as const;

  function move(to: number): void {
    onClose();
    edits.move(board, to);
  }

  function remove(): void {
    onClose();
    edits.remove(board);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={board.name}
      subtitle={boardCaption(board)}
      closeLabel={t('common.close')}
    >
      {moves
        .filter(({ isOffered }) => isOffered)
        .map(({ name, icon, to }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`boards.edit.${name}`)}
            trailing={null}
            onPress={() => move(to)}
          />
        ))}
      <ListRow
        icon="trash-outline"
        tone="danger"
        label={t('boards.edit.remove')}
        trailing={null}
        onPress={remove}
      />
    </Sheet>
  );
}
