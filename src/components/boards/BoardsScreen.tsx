import { router } from 'expo-router';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderBand, HeaderButton } from '@/components/ui/HeaderBand';
import { Page, PageScroll } from '@/components/ui/Page';
import { selectBoards } from '@/lib/boards/boards-slice';
import { useBoardActivity } from '@/lib/boards/use-board-activity';
import { joinMeta } from '@/lib/i18n/format';
import { useAppSelector } from '@/lib/store/hooks';
import { useIsInView } from '@/lib/use-is-in-view';

import { BoardEditor } from './BoardEditor';
import { BoardList } from './BoardList';

function openCatalogue(): void {
  router.navigate('/catalogue');
}

export function BoardsScreen(): ReactNode {
  const { t } = useTranslation();
  const boards = useAppSelector(selectBoards);
  const isInView = useIsInView();
  const { unreadIds, failingIds } = useBoardActivity(isInView);
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing && (boards.length === 0 || !isInView)) setIsEditing(false);
  const stopEditing = useCallback(() => setIsEditing(false), []);
  // The header changes first, since sixty rows that can be dragged are slow to build and to take down.
  const areRowsEditable = useDeferredValue(isEditing);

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

  return (
    <Page>
      {isEditing ? (
        <HeaderBand
          title={t('boards.edit.title')}
          subtitle={t('boards.edit.hint')}
          actions={
            <HeaderButton
              icon="checkmark"
              fill="onHeader"
              color="headerStart"
              label={t('common.done')}
              onPress={stopEditing}
            />
          }
        />
      ) : (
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
      )}
      {areRowsEditable ? (
        <BoardEditor boards={boards} onDone={stopEditing} />
      ) : (
        <View collapsable={false} aria-hidden={isEditing} style={[styles.list, isEditing && styles.leaving]}>
          <BoardList boards={boards} unreadIds={unreadIds} failingIds={failingIds} />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, leaving: { pointerEvents: 'none' } });
