import type { Board } from '@kkachi/contract/catalogue';
import { searchQuerySchema } from '@kkachi/contract/feed';
import { foldedLength } from '@kkachi/contract/fold';
import { LIMITS } from '@kkachi/contract/limits';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BackHeader } from '@/components/shared/BackHeader';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderSearch } from '@/components/ui/HeaderSearch';
import { KeyboardPage } from '@/components/ui/KeyboardPage';
import { PageScroll } from '@/components/ui/Page';
import { useFeed } from '@/lib/feed/use-feed';
import { joinMeta } from '@/lib/i18n/format';
import { siteLabel } from '@/lib/i18n/site-label';

import { FeedBody } from './FeedBody';

/** Searches on submit, never per keystroke: each search is a request to the site. */
export function SearchScreen({ board }: { board: Board }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [query, setQuery] = useState<string | null>(null);
  const [isRefused, setIsRefused] = useState(false);
  const site = siteLabel(board.siteId);

  function type(typed: string): void {
    setText(typed);
    setIsRefused(false);
    if (typed === '') setQuery(null);
  }

  function search(): void {
    const { data } = searchQuerySchema.safeParse(text);
    setIsRefused(data === undefined);
    if (data === undefined) return;
    setQuery(data);
    Keyboard.dismiss();
  }

  return (
    <KeyboardPage>
      <BackHeader title={t('feed.search.title')} subtitle={joinMeta(site, board.name)}>
        <HeaderSearch
          autoFocus
          aria-label={t('feed.search.field')}
          placeholder={t('feed.search.field')}
          clearLabel={t('common.clear')}
          value={text}
          onChangeText={type}
          onSubmitEditing={search}
          submitBehavior="submit"
        />
        {isRefused && (
          <AppText role="alert" size="label" weight="semibold" color="onHeader" chrome>
            {foldedLength(text) > LIMITS.searchQueryMax
              ? t('feed.search.tooLong', { count: LIMITS.searchQueryMax })
              : t('feed.search.tooShort', { count: LIMITS.searchQueryMin })}
          </AppText>
        )}
      </BackHeader>
      {query === null ? (
        <PageScroll>
          <EmptyState
            icon="search-outline"
            title={t('feed.search.idle.title')}
            message={t('feed.search.idle.message', { count: LIMITS.searchQueryMin, site })}
            action={{ label: t('feed.search.title'), onPress: search }}
          />
        </PageScroll>
      ) : (
        <SearchResults key={query} boardId={board.id} query={query} />
      )}
    </KeyboardPage>
  );
}

const SearchResults = memo(function SearchResults(search: { boardId: string; query: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <FeedBody
      handle={useFeed({ kind: 'search', ...search })}
      empty={{
        icon: 'search-outline',
        title: t('feed.search.empty.title'),
        message: t('feed.search.empty.message', { query: search.query }),
      }}
    />
  );
});
