import type { Board } from '@kkachi/contract/catalogue';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { keyByPlace } from '@/components/shared/key-by-place';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PageList } from '@/components/ui/PageList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { BoardActivity } from '@/lib/boards/use-board-activity';
import { ALL_DEALS } from '@/lib/feed/feed-source';
import { themedStyles } from '@/theme/use-theme';

import { AllDealsRow, BoardRow } from './BoardRow';
import { UnreadDot } from './UnreadDot';

interface BoardListProps extends BoardActivity {
  boards: Board[];
}

interface BoardCardProps {
  board: Board;
  isUnread: boolean;
  isFailing: boolean;
}

function openList(listId: string): void {
  router.navigate(`/board/${listId}`);
}

export const BoardList = memo(function BoardList({
  boards,
  unreadIds,
  failingIds,
}: BoardListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dealBoardCount = boards.filter(({ group }) => group === 'deal').length;
  return (
    <PageList
      data={boards}
      keyExtractor={keyByPlace}
      renderItem={({ item }) => (
        <BoardCard
          board={item}
          isUnread={unreadIds.includes(item.id)}
          isFailing={failingIds.includes(item.id)}
        />
      )}
      ListHeaderComponent={
        <View style={styles.top}>
          {dealBoardCount > 0 && (
            <Card onPress={() => openList(ALL_DEALS)} style={styles.card}>
              <AllDealsRow boardCount={dealBoardCount} trailing={<Icon name="chevron-forward" size={18} />} />
            </Card>
          )}
          <SectionTitle title={t('boards.yours')} />
        </View>
      }
    />
  );
});

const BoardCard = memo(function BoardCard({ board, isUnread, isFailing }: BoardCardProps): ReactNode {
  return (
    <Card onPress={() => openList(board.id)} style={useStyles().card}>
      <BoardRow board={board} isFailing={isFailing} trailing={isUnread && <UnreadDot />} />
    </Card>
  );
});

const useStyles = themedStyles(({ space }) => ({
  top: { paddingBottom: space.small },
  card: { marginBottom: space.medium, paddingVertical: space.tiny },
}));
