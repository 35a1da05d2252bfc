import { showPageCommand } from '@page-script/commands';
import type { PageCommand } from '@page-script/page-options';
import { makeShellHtml } from '@page-script/shell';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchPage } from '@/lib/post/fetch-page';
import { usePageBridge, type PageViewProps } from '@/lib/post/use-page-bridge';

import { usePageGround } from './use-page-ground';

export function PageView(props: PageViewProps): ReactNode {
  const { onEvent } = props;
  const { t } = useTranslation();
  const frame = useRef<HTMLIFrameElement>(null);
  const send = useCallback(
    (command: PageCommand) => frame.current?.contentWindow?.postMessage(command, '*'),
    [],
  );
  const { options, receive } = usePageBridge(props, send);
  const [shell] = useState(() => makeShellHtml(options, 'parent'));

  const hear = useEffectEvent(async ({ source, data }: MessageEvent<unknown>, signal: AbortSignal) => {
    // What a page sends as it leaves arrives with no source.
    const message = source === null || source === frame.current?.contentWindow ? receive(data) : null;
    if (message?.type === 'need-page') {
      const fetched = await fetchPage(options.url, signal);
      if (fetched.type === 'post') send(showPageCommand(fetched.html, fetched.encoding));
      else if (!signal.aborted) onEvent(fetched);
    } else if (message?.type === 'redirect' && message.url === options.url) {
      // A sandboxed frame cannot be kept from leaving, so this may be its last word.
      onEvent({ type: 'lost' });
    } else if (message) onEvent(message);
  });

  useEffect(() => {
    const mounted = new AbortController();
    const { signal } = mounted;
    window.addEventListener('message', (event) => void hear(event, signal), { signal });
    return () => mounted.abort();
  }, []);

  return (
    <iframe
      ref={frame}
      title={t('post.frame')}
      srcDoc={shell}
      // With allow-same-origin a post could read all that the app stores.
      sandbox="allow-scripts"
      referrerPolicy="no-referrer"
      style={{ width: '100%', height: '100%', border: 0, backgroundColor: usePageGround() }}
    />
  );
}
