import { findBoard } from '@kkachi/contract/catalogue';
import type { FeedItem } from '@kkachi/contract/feed';
import { useDeferredValue, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { useLinkActions } from '@/components/post/use-link-actions';
import { WhyNoAlert } from '@/components/rules/WhyNoAlert';
import { ListRow } from '@/components/ui/ListRow';
import { Divider } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/Toast';
import { useBookmark } from '@/lib/bookmarks/use-bookmark';
import { openRuleLike } from '@/lib/rules/open-editor';

/** Kept after closing, so that the sheet still has its content as it slides away. */
interface PostMenuState {
  post: FeedItem;
  view: 'actions' | 'why';
  isOpen: boolean;
}

interface PostSheetProps {
  menu: PostMenuState;
  onChange: (menu: PostMenuState) => void;
}

export interface PostMenuHandle {
  open: (post: FeedItem) => void;
}

/** Keeps its own state, so that opening and closing it never redraws the feed. */
export function PostMenu({ ref }: { ref: Ref<PostMenuHandle> }): ReactNode {
  const [menu, setMenu] = useState<PostMenuState | null>(null);
  useImperativeHandle(ref, () => ({ open: (post) => setMenu({ post, view: 'actions', isOpen: true }) }), []);
  return menu && <PostSheet menu={menu} onChange={setMenu} />;
}

function PostSheet({ menu, onChange }: PostSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { post, view, isOpen } = menu;
  const { isBookmarked, toggle } = useBookmark({ ...post, postId: post.id });
  const { shareLink, openOutside } = useLinkActions();
  const isDeal = findBoard(post.boardId)?.alertable ?? false;

  // The title answers the tap, since explaining twenty rules takes several frames.
  const isExplaining = useDeferredValue(view) === 'why' && view === 'why';

  const close = (): void => onChange({ ...menu, isOpen: false });
  const closeAnd = (act: () => void) => (): void => {
    close();
    act();
  };

  function toggleBookmark(): void {
    toggle();
    showToast({ message: t(isBookmarked ? 'feed.menu.unbookmarked' : 'feed.menu.bookmarked') });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={close}
      title={view === 'why' ? t('feed.menu.why') : t(isDeal ? 'feed.menu.deal' : 'feed.menu.post')}
      subtitle={post.title}
      closeLabel={t('common.close')}
    >
      {isExplaining && <WhyNoAlert post={post} onLeave={close} />}
      {!isExplaining && (
        <>
          <ListRow
            icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
            label={t(isBookmarked ? 'post.actions.removeBookmark' : 'post.actions.bookmark')}
            trailing={null}
            onPress={closeAnd(toggleBookmark)}
          />
          <ListRow
            icon="share-outline"
            label={t('post.actions.share')}
            trailing={null}
            onPress={closeAnd(() => shareLink({ title: post.title, url: post.url }))}
          />
          <ListRow
            icon="open-outline"
            label={t('post.actions.openInBrowser')}
            trailing={null}
            onPress={closeAnd(() => openOutside(post.url))}
          />
        </>
      )}
      {!isExplaining && isDeal && (
        <>
          <Divider />
          <ListRow
            icon="notifications-outline"
            tone="hot"
            label={t('rules.likeThis')}
            onPress={closeAnd(() => openRuleLike(post))}
          />
          <ListRow
            icon="help-circle-outline"
            tone="warning"
            label={t('feed.menu.why')}
            onPress={() => onChange({ ...menu, view: 'why' })}
          />
        </>
      )}
    </Sheet>
  );
}
