import type { PageMessage } from '@page-script/protocol';
import { webViews } from '@test/app/fake-web-view';
import { launchStore } from '@test/app/launch-store';
import type { StoreSeed } from '@test/app/storage-entries';
import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { WebViewProps } from 'react-native-webview';

import PostRoute from '@/app/post';
import { AppProviders } from '@/components/shell/AppProviders';
import { openPost } from '@/lib/post/open-post';

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: () => undefined }) }));

export const POST = {
  postId: 'ppomppu:ppomppu-1',
  boardId: 'ppomppu-ppomppu',
  title: '65W 충전기',
  url: 'https://m.ppomppu.co.kr/new/bbs_view.php?id=ppomppu&no=1&keyword=%C3%E6%26',
};

export async function launch(seed: StoreSeed = {}, initialUrl = '/') {
  const store = await launchStore(seed);
  const Layout = () => (
    <AppProviders store={store}>
      <Stack />
    </AppProviders>
  );
  const app = renderRouter({ _layout: Layout, index: () => null, post: PostRoute }, { initialUrl });
  await wait(0);
  return { app, store };
}

export async function open(post = POST, seed?: StoreSeed) {
  const launched = await launch(seed);
  await act(async () => launched.store.dispatch(openPost(post)));
  return launched;
}

export function wait(ms: number) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

export async function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await wait(0);
}

export function webView() {
  return webViews.at(-1)!;
}

/** Raises one of the web view's native events. */
export function raise(name: keyof WebViewProps, nativeEvent: object = {}) {
  const handler = webView().props[name] as (event: object) => unknown;
  let answer: unknown;
  act(() => void (answer = handler({ ...nativeEvent, nativeEvent, preventDefault: () => undefined })));
  return answer;
}

export function nonce() {
  return /"nonce":"([^"]+)"/.exec(webView().props.injectedJavaScript!)![1];
}

export function pageSays(message: PageMessage, signedWith = nonce()) {
  raise('onMessage', { data: JSON.stringify({ ...message, nonce: signedWith }) });
}
