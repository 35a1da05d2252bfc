import { useRef, useState, type RefObject } from 'react';

import { useToast } from '@/components/ui/Toast';
import { describeOutcome } from '@/lib/images/describe-outcome';
import { deviceGallery } from '@/lib/images/device-gallery';
import { saveImages, type SaveOutcome, type SaveProgress } from '@/lib/images/save-images';
import type { PageHandle } from '@/lib/post/use-page-bridge';
import { report } from '@/lib/report';

interface ImageSaving {
  state: SaveProgress | 'idle' | 'denied';
  start: (pageUrl: string) => Promise<void>;
  /** Stops saving, or puts the explanation away. */
  cancel: () => void;
}

/** Once the images are listed, saving goes on even if the post is closed. */
export function useSaveImages(page: RefObject<PageHandle | null>): ImageSaving {
  const showToast = useToast();
  const [state, setState] = useState<ImageSaving['state']>('idle');
  const running = useRef<AbortController>(undefined);

  async function start(pageUrl: string): Promise<void> {
    running.current = new AbortController();
    const { signal } = running.current;
    setState({ done: 0, total: 0 });
    const outcome = await saveImages({
      collect: async () => page.current?.collectImages() ?? null,
      gallery: deviceGallery,
      pageUrl,
      startedAt: new Date(),
      signal,
      onProgress: setState,
    }).catch((error: unknown): SaveOutcome => {
      report('Could not save images', error);
      return { kind: 'unread' };
    });

    if (!signal.aborted) setState(outcome.kind === 'denied' ? 'denied' : 'idle');
    const isNews = signal.aborted ? outcome.kind === 'saved' && outcome.saved > 0 : outcome.kind !== 'denied';
    if (isNews) showToast({ message: describeOutcome(outcome) });
  }

  function cancel(): void {
    running.current?.abort();
    setState('idle');
  }

  return { state, start, cancel };
}
