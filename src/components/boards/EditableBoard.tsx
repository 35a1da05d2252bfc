import type { Board } from '@kkachi/contract/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Sortable from 'react-native-sortables';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SwipeToRemove } from '@/components/ui/SwipeToRemove';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/use-theme';

import { BoardRow } from './BoardRow';

interface EditableBoardProps {
  board: Board;
  place: number;
  count: number;
  /** Offers by tap all that dragging and swiping do. */
  onOptions: () => void;
  onRemove: () => void;
}

export function EditableBoard({ board, place, count, onOptions, onRemove }: EditableBoardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SwipeToRemove itemId={board.id} onRemove={onRemove}>
      <Card style={styles.card}>
        <Touchable
          accessibilityHint={t('boards.edit.rowHint', { place, count })}
          onPress={onOptions}
          style={styles.board}
        >
          <BoardRow board={board} badgeSize={40} trailing={<Icon name="ellipsis-vertical" size={16} />} />
        </Touchable>
        <Sortable.Handle style={styles.handle}>
          <Icon name="reorder-three" size={26} />
        </Sortable.Handle>
      </Card>
    </SwipeToRemove>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { flexDirection: 'row', padding: 0 },
  board: { flex: 1, paddingLeft: space.large },
  handle: { justifyContent: 'center', paddingHorizontal: space.large },
}));
