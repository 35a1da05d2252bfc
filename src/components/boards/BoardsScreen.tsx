import { router, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderBand, HeaderButton } from '@/components/ui/HeaderBand';
import { Page, PageScroll } from '@/components/ui/Page';
import { selectBoards } from '@/lib/boards/boards-slice';
import { useBoardActivity } from '@/lib/boards/use-board-activity';
import { joinMeta } from '@/lib/i18n/format';
import { useAppSelector } from '@/lib/store/hooks';

import { BoardEditor } from './BoardEditor';
import { BoardList } from './BoardList';

function openCatalogue(): void {
  router.navigate('/catalogue');
}

export function BoardsScreen(): ReactNode {
  const { t } = useTranslation();
  const boards = useAppSelector(selectBoards);
  const isFocused = useIsFocused();
  const { unreadIds, failingIds } = useBoardActivity(isFocused);
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing && (boards.length === 0 || !isFocused)) setIsEditing(false);

  if (boards.length === 0) {
    return (
      <Page>
        <HeaderBand title={t('common.tabs.boards')} subtitle={t('boards.tagline')} />
        <PageScroll>
          <EmptyState
            icon="albums-outline"
            title={t('boards.empty.title')}
            message={t('boards.empty.message')}
            action={{ label: t('boards.add'), onPress: openCatalogue }}
          />
        </PageScroll>
      </Page>
    );
  }
  if (isEditing) return <BoardEditor boards={boards} onDone={() => setIsEditing(false)} />;

  return (
    <Page>
      <HeaderBand
        title={t('common.tabs.boards')}
        subtitle={joinMeta(
          t('boards.count', { count: boards.length }),
          unreadIds.length > 0 && t('boards.withNewPosts', { count: unreadIds.length }),
        )}
        actions={
          <>
            <HeaderButton
              icon="create-outline"
              label={t('boards.edit.title')}
              onPress={() => setIsEditing(true)}
            />
            <HeaderButton icon="add" label={t('boards.add')} onPress={openCatalogue} />
          </>
        }
      />
      <BoardList boards={boards} unreadIds={unreadIds} failingIds={failingIds} />
    </Page>
  );
}
