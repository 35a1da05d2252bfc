import type { PageConfig } from '../page-options';
import type { PageMessage } from '../protocol';

export type Send = (message: PageMessage) => void;

interface Port {
  postMessage(text: string): void;
}

declare global {
  interface Window {
    ReactNativeWebView?: Port;
    webkit?: { messageHandlers?: { ReactNativeWebView?: Port } };
  }
}

function findPoster(source: PageConfig['source']): Port['postMessage'] | undefined {
  if (source === 'parent') {
    const { parent } = window;
    return (text) => parent.postMessage(text, '*');
  }
  // On iOS, `ReactNativeWebView` passes each message through globals that a page can replace to read it.
  const port = window.webkit?.messageHandlers?.ReactNativeWebView ?? window.ReactNativeWebView;
  return port?.postMessage.bind(port);
}

/**
 * The way to the app, or null in a plain browser. It holds on to what it needs before the page's scripts run,
 * so that they can neither read the nonce nor have a message of their own signed.
 */
export function openChannel({ nonce, source }: PageConfig): Send | null {
  const post = findPoster(source);
  const { stringify } = JSON;
  return post ? (message) => post(stringify({ __proto__: null, ...message, nonce })) : null;
}
