import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { Platform } from 'react-native';
import type { WebViewProps } from 'react-native-webview';

export interface FakeWebView {
  props: WebViewProps;
  /** A phone loads the page again whenever `source` changes. */
  loads: number;
  injected: string[];
}

/** The web views that are mounted, oldest first. */
export const webViews: FakeWebView[] = [];

export function WebView({ ref, ...props }: WebViewProps & { ref?: Ref<unknown> }) {
  if (Platform.OS === 'android' && typeof props.decelerationRate === 'string') {
    throw new Error('java.lang.String cannot be cast to java.lang.Double');
  }
  const [view] = useState<FakeWebView>({ props, loads: 0, injected: [] });
  const source = JSON.stringify(props.source);
  useImperativeHandle(ref, () => ({ injectJavaScript: (script: string) => view.injected.push(script) }));
  useEffect(() => void Object.assign(view, { props }));
  useEffect(() => void Object.assign(view, { loads: view.loads + 1 }), [view, source]);
  useEffect(() => {
    webViews.push(view);
    return () => void webViews.splice(webViews.indexOf(view), 1);
  }, [view]);
  return null;
}
