import type { PageMessageOf } from '@page-script/protocol';

import { report } from '@/lib/report';

import type { Download, Gallery } from './gallery';
import { publicImageAddress } from './image-address';
import { photoExtension } from './image-type';

const DOWNLOADS_AT_ONCE = 4;
const DOWNLOAD_WAIT_MS = 60_000;

export interface SaveProgress {
  done: number;
  total: number;
}

export type SaveOutcome =
  | { kind: 'unread' | 'none' | 'denied' }
  /** `found` exceeds `total` when the post is over the limit. */
  | { kind: 'saved'; saved: number; total: number; found: number };

export interface SaveJob {
  collect: () => Promise<Pick<PageMessageOf<'images'>, 'urls' | 'found'> | null>;
  gallery: Gallery;
  pageUrl: string;
  /** Files are named after it. */
  startedAt: Date;
  signal: AbortSignal;
  onProgress: (progress: SaveProgress) => void;
}

function fileStem(startedAt: Date, index: number): string {
  const stamp = startedAt.toISOString().replace(/\D/g, '').slice(0, 14);
  return `kkachi-${stamp}-${String(index + 1).padStart(2, '0')}`;
}

async function download(address: string, { gallery, pageUrl, signal }: SaveJob): Promise<Download> {
  const url = publicImageAddress(address);
  if (!url) throw new Error('Its address is not on the public web');
  const { origin, pathname, search } = new URL(pageUrl);
  const late = new AbortController();
  const timer = setTimeout(() => late.abort(), DOWNLOAD_WAIT_MS);
  try {
    const referer = origin + pathname + search;
    return await gallery.download({ url, referer, signal: AbortSignal.any([signal, late.signal]) });
  } finally {
    clearTimeout(timer);
  }
}

async function keep(file: Download, stem: string, turn: unknown, signal: AbortSignal): Promise<boolean> {
  try {
    const extension = photoExtension(file.head);
    if (!extension) throw new Error('The file is not a photo');
    await turn;
    if (signal.aborted) return false;
    await file.keepAs(`${stem}.${extension}`);
    return true;
  } finally {
    file.release?.();
  }
}

/** Downloads a few at a time but adds them in page order, so that a comic still reads in the gallery. */
async function saveEach(urls: string[], job: SaveJob): Promise<number> {
  const { signal, startedAt, onProgress } = job;
  const saves: Promise<boolean>[] = [];

  async function saveOne(url: string, index: number): Promise<boolean> {
    const previous = saves[index - 1];
    await saves[index - DOWNLOADS_AT_ONCE];
    try {
      return (
        !signal.aborted &&
        (await keep(await download(url, job), fileStem(startedAt, index), previous, signal))
      );
    } catch (error) {
      if (!signal.aborted) report('Could not save an image', error);
      return false;
    } finally {
      await previous;
      if (!signal.aborted) onProgress({ done: index + 1, total: urls.length });
    }
  }

  onProgress({ done: 0, total: urls.length });
  urls.forEach((url, index) => saves.push(saveOne(url, index)));
  return (await Promise.all(saves)).filter(Boolean).length;
}

export async function saveImages(job: SaveJob): Promise<SaveOutcome> {
  const images = await job.collect();
  if (!images || job.signal.aborted) return { kind: 'unread' };
  const { urls, found } = images;
  if (urls.length === 0) return { kind: 'none' };
  if (!(await job.gallery.askToAdd())) return { kind: 'denied' };
  return { kind: 'saved', saved: await saveEach(urls, job), total: urls.length, found };
}
