import { toInjectedScript } from '@page-script/commands';
import { COMMAND_RECEIVER, type PageCommand, type PageOptions } from '@page-script/page-options';
import { makeFallbackScript, makeShellHtml } from '@page-script/shell';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { WebView, type WebViewNavigation, type WebViewProps } from 'react-native-webview';

import type { NavigationRequest, Visit } from '@/lib/post/session/session';
import { usePageBridge, type PageViewProps } from '@/lib/post/use-page-bridge';

import { usePageGround } from './use-page-ground';

// The library hands any address outside this list to another app, with no tap and without asking us.
const EVERY_ORIGIN = ['*'];

function loadingProps(options: PageOptions, mode: Visit['mode']): WebViewProps {
  const script = makeFallbackScript(options);
  // For a page that arrives by itself, such as a form's reply. No page can hook `in` to make it run twice.
  const injectedJavaScript = `if(!('${COMMAND_RECEIVER}' in window)){${script}}true;`;
  return mode === 'shell'
    ? { source: { html: makeShellHtml(options), baseUrl: options.url }, injectedJavaScript }
    : { source: { uri: options.url }, injectedJavaScript, injectedJavaScriptBeforeContentLoaded: script };
}

function causeOf(request: WebViewNavigation & { isTopFrame?: boolean }): NavigationRequest['cause'] {
  // Android sets neither field, whatever the library's types say.
  if (request.isTopFrame === false) return 'frame';
  if (request.navigationType === 'formsubmit') return 'form';
  return request.navigationType === 'reload' ? 'reload' : 'unknown';
}

export function PageView(props: PageViewProps): ReactNode {
  const { visit, onEvent } = props;
  const webView = useRef<WebView>(null);
  const send = useCallback(
    (command: PageCommand) => webView.current?.injectJavaScript(toInjectedScript(command)),
    [],
  );
  const { options, receive } = usePageBridge(props, send);
  const [loading] = useState(() => loadingProps(options, visit.mode));

  return (
    <WebView
      ref={webView}
      {...loading}
      style={{ backgroundColor: usePageGround() }}
      originWhitelist={EVERY_ORIGIN}
      onMessage={({ nativeEvent }) => {
        const message = receive(nativeEvent.data);
        if (message && message.type !== 'need-page') onEvent(message);
      }}
      onShouldStartLoadWithRequest={(request) =>
        onEvent({ type: 'navigation', url: request.url, cause: causeOf(request), isBlocking: options.block })
      }
      // Without a handler, Android loads pop-ups in a hidden view that nothing filters.
      onOpenWindow={({ nativeEvent }) => onEvent({ type: 'pop-up', url: nativeEvent.targetUrl })}
      onLoad={() => onEvent({ type: 'finished' })}
      onError={(event) => {
        // Keeps the library's own white error page away.
        event.preventDefault();
        onEvent({ type: 'failed', status: null });
      }}
      onRenderProcessGone={() => onEvent({ type: 'lost' })}
      onContentProcessDidTerminate={() => onEvent({ type: 'lost' })}
      // The scale already holds the phone's font size, which Android would apply a second time.
      textZoom={100}
      thirdPartyCookiesEnabled={false}
      mediaCapturePermissionGrantType="deny"
      // A preview loads the linked page with nothing blocked.
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      // iOS's usual glide, as a number: Android's view takes no name for it.
      decelerationRate={0.998}
    />
  );
}
