import { Image } from 'expo-image';
import type { ReactNode } from 'react';

export interface SitePictureProps {
  url: string;
  /** Several sites refuse an image unless it is asked for from one of their own pages. */
  referer: string;
  style: { width: number; height: number };
  onError: () => void;
}

export function SitePicture({ url, referer, ...rest }: SitePictureProps): ReactNode {
  return (
    <Image
      source={{ uri: url, headers: { Referer: referer } }}
      recyclingKey={url}
      accessibilityLabel=""
      {...rest}
    />
  );
}
