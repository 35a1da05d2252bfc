export const MAX_IMAGE_BYTES = 50 * 1024 * 1024;

export interface ImageRequest {
  url: string;
  /** Many sites serve an image only to their own pages. */
  referer: string;
  signal: AbortSignal;
}

export interface Download {
  /** The file's first bytes. */
  head: Uint8Array;
  keepAs: (fileName: string) => Promise<void>;
  /** Frees the temporary copy, kept or not. */
  release?: () => void;
}

/** Where saved images go: the photo library on a phone, and downloads in a browser. */
export interface Gallery {
  askToAdd: () => Promise<boolean>;
  download: (request: ImageRequest) => Promise<Download>;
}
