import { useCallback, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAndroidBack } from '@/components/ui/use-android-back';
import { goBack } from '@/lib/go-back';
import { hostOf } from '@/lib/post/addresses';
import { linkToPage, type PostLink } from '@/lib/post/post-link';
import type { Session, Visit } from '@/lib/post/session/session';
import { useSession } from '@/lib/post/session/use-session';
import { isShowing } from '@/lib/post/session/visits';
import type { PageHandle } from '@/lib/post/use-page-bridge';
import { useIsInView } from '@/lib/use-is-in-view';

import { EdgeSwipe } from './EdgeSwipe';
import { LoadFailure } from './LoadFailure';
import { PagePlaceholder } from './PagePlaceholder';
import { PageStack } from './PageStack';
import { PhotoAccessDialog } from './PhotoAccessDialog';
import { PostHeader } from './PostHeader';
import { PostToolbar } from './PostToolbar';
import { ProgressLine } from './ProgressLine';
import { SavingBar } from './SavingBar';
import { useLinkActions } from './use-link-actions';
import { useSaveImages } from './use-save-images';

const PERCENT_LOADED: Partial<Record<Visit['status'], number>> = { loading: 20, drawing: 75 };

/** What the bars name and act on: the post, or the page that its links have led to. */
function linkOnShow(post: PostLink, { current, behind }: Session): PostLink {
  const link = current.url === (behind[0] ?? current).url ? post : linkToPage(current.url);
  return { ...link, title: link.title || current.title || (hostOf(link.url) ?? link.url) };
}

export function PostScreen({ post }: { post: PostLink }): ReactNode {
  const { t } = useTranslation();
  const { openOutside, offerPopUp } = useLinkActions();
  const { session, fromPage, fromReader } = useSession(post.url, { open: openOutside, offer: offerPopUp });
  const page = useRef<PageHandle>(null);
  const saving = useSaveImages(page);
  const { current } = session;
  const link = linkOnShow(post, session);
  const percent = PERCENT_LOADED[current.status];
  const canStepBack = session.behind.length > 0;
  const canSave = isShowing(current) && saving.state === 'idle';

  const stepBack = useCallback(() => fromReader('back'), [fromReader]);
  useAndroidBack(useIsInView() && canStepBack, stepBack);

  return (
    <EdgeSwipe
      header={<PostHeader post={link} visit={current} onBack={canStepBack ? stepBack : goBack} />}
      footer={
        <PostToolbar post={link} onSaveImages={canSave ? () => void saving.start(current.url) : undefined} />
      }
    >
      <PageStack session={session} onEvent={fromPage} currentPage={page} />
      {current.status === 'loading' && <PagePlaceholder />}
      {current.failure && <LoadFailure failure={current.failure} onRetry={() => fromReader('retry')} />}
      {percent !== undefined && <ProgressLine label={t('post.loading')} percent={percent} />}
      {typeof saving.state === 'object' && <SavingBar {...saving.state} onCancel={saving.cancel} />}
      {saving.state === 'denied' && <PhotoAccessDialog onClose={saving.cancel} />}
    </EdgeSwipe>
  );
}
