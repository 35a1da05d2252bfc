import type { ReactNode } from 'react';

import { BackHeader } from '@/components/shared/BackHeader';
import { Page } from '@/components/ui/Page';
import { useIsDrawn } from '@/components/ui/use-is-drawn';
import { describeSource } from '@/lib/post/describe-source';
import type { PostLink } from '@/lib/post/post-link';

import { PostScreen } from './PostScreen';

/** The post's title answers the tap, and the whole Post view takes its place. */
export function OpeningPost({ post }: { post: PostLink }): ReactNode {
  if (useIsDrawn()) return <PostScreen post={post} />;
  return (
    <Page>
      <BackHeader slim title={post.title} subtitle={describeSource(post)} />
    </Page>
  );
}
