import type { ReactNode } from 'react';

import { imageAddress } from '@/lib/fetcher/addresses';

import type { SitePictureProps } from './SitePicture';

/** A browser caches and decodes by itself, where expo-image would render each picture four times. */
export function SitePicture({ url, referer, style, onError }: SitePictureProps): ReactNode {
  return (
    <img
      // A recycled row would otherwise show its last picture until the next has loaded.
      key={url}
      alt=""
      src={imageAddress(url, referer)}
      loading="lazy"
      decoding="async"
      onError={onError}
      style={{ ...style, objectFit: 'cover' }}
    />
  );
}
