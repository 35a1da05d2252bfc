import type { Board } from '@kkachi/contract/catalogue';
import { memo, useCallback, useState, type ReactNode } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { useAndroidBack } from '@/components/ui/use-android-back';
import { useContentStyle } from '@/components/ui/use-content-style';
import { hapticTick } from '@/lib/haptic-tick';
import { useTheme } from '@/theme/use-theme';

import { BoardOptions } from './BoardOptions';
import { EditableBoard } from './EditableBoard';
import { useBoardEdits } from './use-board-edits';
import { useScreenfulFirst } from './use-screenful-first';

interface BoardEditorProps {
  boards: Board[];
  onDone: () => void;
}

export const BoardEditor = memo(function BoardEditor({ boards, onDone }: BoardEditorProps): ReactNode {
  const { space } = useTheme();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const edits = useBoardEdits();
  const [options, setOptions] = useState<{ board: Board; position: number; isOpen: boolean } | null>(null);

  useAndroidBack(!options?.isOpen, onDone);

  const renderBoard = useCallback<SortableGridRenderItem<Board>>(
    ({ item: board, index }) => (
      <EditableBoard
        board={board}
        place={index + 1}
        count={boards.length}
        onOptions={() => setOptions({ board, position: index, isOpen: true })}
        onRemove={() => edits.remove(board)}
      />
    ),
    [boards.length, edits],
  );

  return (
    <>
      <Animated.ScrollView ref={scroller} contentContainerStyle={useContentStyle()}>
        <Sortable.Grid
          data={useScreenfulFirst(boards)}
          renderItem={renderBoard}
          rowGap={space.small}
          scrollableRef={scroller}
          customHandle
          dragActivationDelay={0}
          overDrag="vertical"
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          onDragStart={hapticTick}
          onOrderChange={hapticTick}
          onDragEnd={({ data, toIndex }) => edits.move(data[toIndex]!, toIndex)}
        />
      </Animated.ScrollView>
      {options && (
        <BoardOptions
          {...options}
          isOpen={options.isOpen && boards.includes(options.board)}
          count={boards.length}
          edits={edits}
          onClose={() => setOptions({ ...options, isOpen: false })}
        />
      )}
    </>
  );
});
