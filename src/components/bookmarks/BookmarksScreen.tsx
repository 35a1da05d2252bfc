import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { HeaderSearch } from '@/components/ui/HeaderSearch';
import { KeyboardPage } from '@/components/ui/KeyboardPage';
import { PageScroll } from '@/components/ui/Page';
import { selectBookmarks } from '@/lib/bookmarks/bookmarks-slice';
import { searchBookmarks } from '@/lib/bookmarks/search-bookmarks';
import { useAppSelector } from '@/lib/store/hooks';
import { useFrameLater } from '@/lib/use-frame-later';

import { BookmarkList } from './BookmarkList';

/** Fewer than this fit on one screen. */
const SEARCHABLE_FROM = 7;

export function BookmarksScreen(): ReactNode {
  const { t } = useTranslation();
  const bookmarks = useAppSelector(selectBookmarks);
  const [typed, setTyped] = useState('');
  // The header answers a key or a tap first, and the rows follow.
  const [listed, query] = [useFrameLater(bookmarks), useFrameLater(typed)];
  const shown = useMemo(() => searchBookmarks(listed, query), [listed, query]);
  const total = bookmarks.length;
  const tally =
    shown === listed
      ? t('bookmarks.count', { count: total })
      : t('bookmarks.matches', { shown: shown.length, total });

  return (
    <KeyboardPage>
      <HeaderBand title={t('common.tabs.bookmarks')} subtitle={total > 0 ? tally : t('bookmarks.tagline')}>
        {(total >= SEARCHABLE_FROM || typed !== '') && (
          <HeaderSearch
            aria-label={t('bookmarks.search')}
            placeholder={t('bookmarks.search')}
            clearLabel={t('common.clear')}
            value={typed}
            onChangeText={setTyped}
          />
        )}
      </HeaderBand>
      {shown.length > 0 ? (
        <AfterFirstFrame>
          <BookmarkList bookmarks={shown} query={query} />
        </AfterFirstFrame>
      ) : (
        <PageScroll>
          {listed.length === 0 ? (
            <EmptyState
              icon="bookmark-outline"
              title={t('bookmarks.empty.title')}
              message={t('bookmarks.empty.message')}
              action={{ label: t('bookmarks.empty.action'), onPress: () => router.navigate('/') }}
            />
          ) : (
            <EmptyState
              icon="search-outline"
              title={t('bookmarks.noMatch.title')}
              message={t('bookmarks.noMatch.message')}
              action={{ label: t('bookmarks.noMatch.action'), onPress: () => setTyped('') }}
            />
          )}
        </PageScroll>
      )}
    </KeyboardPage>
  );
}
