import type { Board } from '@kkachi/contract/catalogue';
import { LIMITS } from '@kkachi/contract/limits';
import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/shared/BackHeader';
import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderSearch } from '@/components/ui/HeaderSearch';
import { KeyboardPage } from '@/components/ui/KeyboardPage';
import { PageScroll } from '@/components/ui/Page';
import { boardAdded, boardRemoved, selectBoards } from '@/lib/boards/boards-slice';
import { filterCatalogue } from '@/lib/boards/catalogue-filter';
import { useAppSelector, useAppStore } from '@/lib/store/hooks';
import { useFrameLater } from '@/lib/use-frame-later';

import { CatalogueList } from './CatalogueList';

const limit = LIMITS.boardsPerUser;

export function CatalogueScreen(): ReactNode {
  const { t } = useTranslation();
  const { dispatch, getState } = useAppStore();
  const added = useAppSelector(selectBoards);
  const [isRefusing, setIsRefusing] = useState(false);
  const [text, setText] = useState('');
  const filter = useFrameLater(text);
  const boards = useMemo(() => filterCatalogue(filter), [filter]);

  const change = useCallback(
    ({ id }: Board, isAdded: boolean) => {
      if (isAdded && selectBoards(getState()).length >= limit) setIsRefusing(true);
      else dispatch(isAdded ? boardAdded(id) : boardRemoved(id));
    },
    [dispatch, getState],
  );

  return (
    <KeyboardPage>
      <BackHeader
        title={t('boards.catalogue.title')}
        subtitle={t('boards.catalogue.added', { count: added.length, limit })}
      >
        <HeaderSearch
          aria-label={t('boards.catalogue.filter')}
          placeholder={t('boards.catalogue.filter')}
          clearLabel={t('common.clear')}
          value={text}
          onChangeText={setText}
        />
      </BackHeader>
      {boards.length > 0 ? (
        <AfterFirstFrame>
          <CatalogueList
            boards={boards}
            added={added}
            onChange={change}
            onRequest={() => router.navigate('/request')}
          />
        </AfterFirstFrame>
      ) : (
        <PageScroll>
          <EmptyState
            icon="search-outline"
            title={t('boards.catalogue.noMatch.title')}
            message={t('boards.catalogue.noMatch.message')}
            action={{
              label: t('boards.request.title'),
              onPress: () => router.navigate({ pathname: '/request', params: { siteName: text.trim() } }),
            }}
          />
        </PageScroll>
      )}
      {isRefusing && (
        <Dialog
          title={t('boards.catalogue.full.title')}
          message={t('boards.catalogue.full.message', { limit })}
          dismiss={{ label: t('common.close'), onPress: () => setIsRefusing(false) }}
        />
      )}
    </KeyboardPage>
  );
}
