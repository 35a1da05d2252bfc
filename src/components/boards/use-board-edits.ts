import type { Board } from '@kkachi/contract/catalogue';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useToast } from '@/components/ui/Toast';
import {
  boardMoved,
  boardRemoved,
  removalUndone,
  selectUserBoard,
  selectUserBoards,
} from '@/lib/boards/boards-slice';
import type { UserBoard } from '@/lib/boards/user-board';
import { useAppStore } from '@/lib/store/hooks';

export interface BoardEdits {
  move: (board: Board, position: number) => void;
  remove: (board: Board) => void;
}

export function useBoardEdits(): BoardEdits {
  const { t } = useTranslation();
  const { dispatch, getState } = useAppStore();
  const showToast = useToast();

  return useMemo(() => {
    function putBack(removed: UserBoard): void {
      dispatch(removalUndone(removed));
      // Its place may have gone to another board while Undo was on offer.
      if (!selectUserBoard(getState(), removed.boardId))
        showToast({ message: t('boards.catalogue.full.title') });
    }

    return {
      move(board, position) {
        dispatch(boardMoved({ boardId: board.id, position }));
        const count = selectUserBoards(getState()).length;
        AccessibilityInfo.announceForAccessibility(
          t('boards.edit.moved', { board: board.name, place: position + 1, count }),
        );
      },
      remove(board) {
        const removed = selectUserBoard(getState(), board.id);
        if (!removed) return;
        dispatch(boardRemoved(board.id));
        showToast({
          message: t('boards.edit.removed', { board: board.name }),
          action: { label: t('common.undo'), onPress: () => putBack(removed) },
        });
      },
    };
  }, [t, dispatch, getState, showToast]);
}
