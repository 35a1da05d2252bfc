import { MINUTE_MS } from '@kkachi/contract/limits';
import { Image } from 'expo-image';
import { useReducer, type ReactNode } from 'react';

import { thumbnailSource } from '@/lib/feed/thumbnail-source';
import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

interface ThumbnailProps {
  url: string;
  referer: string;
  now: number;
}

// Kept outside the rows, which are recycled: each would otherwise open and close its gap on every pass.
const brokenAt = new Map<string, number>();
const RETRY_AFTER_MS = 2 * MINUTE_MS;

/** A broken picture gives its room back to the title. */
export function Thumbnail({ url, referer, now }: ThumbnailProps): ReactNode {
  const styles = useStyles();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  if (now - (brokenAt.get(url) ?? -Infinity) < RETRY_AFTER_MS) return null;

  function giveUp(): void {
    brokenAt.set(url, now);
    redraw();
  }

  return (
    <Image
      source={thumbnailSource(url, referer)}
      recyclingKey={url}
      accessibilityLabel=""
      onError={giveUp}
      style={styles.picture}
    />
  );
}

const useStyles = themedStyles(({ colors, fit }) => ({
  picture: { width: fit(64), height: fit(64), borderRadius: RADIUS.field, backgroundColor: colors.field },
}));
