import { collectImagesCommand, setDarkCommand, setScaleCommand } from '@page-script/commands';
import type { PageCommand, PageOptions } from '@page-script/page-options';
import { readPageMessage, type PageMessage, type PageMessageOf } from '@page-script/protocol';
import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';

import { newId } from '@/lib/new-id';

import type { PageEvent, Visit } from './session/session';

export interface PageHandle {
  /** Null when the page does not answer. */
  collectImages: () => Promise<PageMessageOf<'images'> | null>;
}

/** What the phone's web view and the web build's frame both take. */
export interface PageViewProps extends Pick<PageOptions, 'scale' | 'dark' | 'block'> {
  visit: Visit;
  /** Returns whether a navigation may go ahead. */
  onEvent: (event: PageEvent) => boolean;
  handle?: Ref<PageHandle>;
}

interface PageBridge {
  /** Fixed for the life of the view, since a change of source would load the page again. */
  options: PageOptions;
  /** Takes whatever the page posted, and returns it if it is genuine and for the caller to act on. */
  receive: (data: unknown) => Exclude<PageMessage, { type: 'images' }> | null;
}

const IMAGES_WAIT_MS = 15_000;

/** The app's end of the conversation with one load of the page script. `send` must be stable. */
export function usePageBridge(
  { visit, scale, dark, block, handle }: PageViewProps,
  send: (command: PageCommand) => void,
): PageBridge {
  const [options] = useState(() => ({ url: visit.url, nonce: newId(), scale, dark, block }));
  const [documents, setDocuments] = useState(0);
  const applied = useRef({ scale, dark });
  const answerImages = useRef<(images: PageMessageOf<'images'> | null) => void>(undefined);

  useEffect(() => {
    if (documents === 0) return;
    if (dark !== applied.current.dark) send(setDarkCommand(dark));
    if (scale !== applied.current.scale) send(setScaleCommand(scale));
    applied.current = { scale, dark };
  }, [documents, scale, dark, send]);

  useImperativeHandle(handle, () => ({
    collectImages: () =>
      new Promise((resolve) => {
        const timer = setTimeout(() => resolve(null), IMAGES_WAIT_MS);
        answerImages.current = (images) => {
          clearTimeout(timer);
          resolve(images);
        };
        send(collectImagesCommand());
      }),
  }));
  useEffect(() => () => answerImages.current?.(null), []);

  function receive(data: unknown): ReturnType<PageBridge['receive']> {
    const message = readPageMessage(data, options.nonce);
    if (message?.type === 'images') {
      answerImages.current?.(message);
      return null;
    }
    if (message?.type === 'ready') {
      // Each new document starts from the options that the view was made with.
      applied.current = options;
      setDocuments((count) => count + 1);
    }
    return message;
  }

  return { options, receive };
}
