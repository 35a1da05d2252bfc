import type { FeedItem } from '@kkachi/contract/feed';
import { useReducer, type ReactNode } from 'react';

import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

import { SitePicture } from './SitePicture';

interface ThumbnailProps {
  post: FeedItem;
  referer: string;
}

// Kept outside the rows, which are recycled: each would otherwise open and close its gap on every pass.
const withBrokenPicture = new WeakSet<FeedItem>();

/** A broken picture gives its room back to the title, until a refresh brings the post anew. */
export function Thumbnail({ post, referer }: ThumbnailProps): ReactNode {
  const styles = useStyles();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  if (post.thumbnailUrl === null || withBrokenPicture.has(post)) return null;

  function giveUp(): void {
    withBrokenPicture.add(post);
    redraw();
  }

  return <SitePicture url={post.thumbnailUrl} referer={referer} onError={giveUp} style={styles.picture} />;
}

const useStyles = themedStyles(({ colors, fit }) => ({
  picture: { width: fit(64), height: fit(64), borderRadius: RADIUS.field, backgroundColor: colors.field },
}));
