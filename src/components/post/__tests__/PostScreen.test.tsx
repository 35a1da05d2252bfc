import { runInNewContext } from 'node:vm';

import { COMMAND_RECEIVER } from '@page-script/page-options';
import { webViews } from '@test/app/fake-web-view';
import { openURL } from 'expo-linking';
import { act, screen } from 'expo-router/testing-library';
import { BackHandler, Dimensions, Platform, Share } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { settingsChanged } from '@/lib/settings/settings-slice';

import { launch, nonce, open, pageSays, POST, press, raise, wait, webView } from './phone';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const SHOP = 'https://shop.example/item/1';
const READY = { type: 'ready', url: POST.url } as const;

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
  Object.assign(Platform, { OS: 'ios' });
});

test('a post loads as a shell at its own address, with the safe settings that the library lacks', async () => {
  await open();
  expect(webView().props).toMatchObject({
    source: { baseUrl: POST.url, html: expect.stringContaining(nonce()!) },
    originWhitelist: ['*'],
    thirdPartyCookiesEnabled: false,
    textZoom: 100,
  });
  expect(webView().props.injectedJavaScriptBeforeContentLoaded).toBeUndefined();
  expect(screen.getByText('Ppomppu · 뽐뿌게시판')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('the script injected after a load reads nothing of a page that is guarded already', async () => {
  await open();
  const get = jest.fn();
  runInNewContext(webView().props.injectedJavaScript!, {
    window: new Proxy({ [COMMAND_RECEIVER]: true }, { get }),
    Object: new Proxy({}, { get }),
  });
  expect(get).not.toHaveBeenCalled();
});

test('the app opens any address that the relay gave', async () => {
  await open({ ...POST, url: 'https://example.com/p/88123' });
  expect(webView().props.source).toMatchObject({ baseUrl: 'https://example.com/p/88123' });
});

test.each([
  [POST.url, [POST.url]],
  ['https://example.com/p/1', []],
])('a deep link to %s loads %j', async (url, loaded) => {
  await launch({}, redirectSystemPath({ path: `kkachi://post?url=${encodeURIComponent(url)}` }));
  expect(webViews).toMatchObject(loaded.map((baseUrl) => ({ props: { source: { baseUrl } } })));
  expect(screen.queryAllByText("Can't open this link")).toHaveLength(1 - loaded.length);
});

test('a silent shell gives way to a direct load, whose failure can be retried', async () => {
  await open();
  await wait(10_000);
  expect(webView().props.source).toEqual({ uri: POST.url });
  expect(webView().props.injectedJavaScriptBeforeContentLoaded).toContain(nonce());

  raise('onError');
  expect(screen.getByText("Can't load this page")).toBeOnTheScreen();
  await press('Retry');

  expect(webViews).toMatchObject([{ props: { source: { baseUrl: POST.url } } }]);
});

test.each(['onRenderProcessGone', 'onContentProcessDidTerminate'] as const)(
  'after %s there is a new web view, with a new nonce',
  async (event) => {
    await open();
    const [dead, deadNonce] = [webView(), nonce()];
    raise(event);
    expect(webViews).toHaveLength(1);
    expect(webView()).not.toBe(dead);

    pageSays({ type: 'link', url: `${SHOP}?forged` }, deadNonce);
    raise('onMessage', { data: `{${nonce()}` });
    pageSays({ type: 'link', url: SHOP });
    expect(jest.mocked(openURL).mock.calls).toEqual([[SHOP]]);
  },
);

test("size and theme reach the page with no reload, on top of the phone's font scale", async () => {
  const { store } = await open();
  act(() => void store.dispatch(settingsChanged({ textScale: 1.5 })));
  expect(webView().injected).toEqual([]);
  pageSays(READY);
  act(() => void store.dispatch(settingsChanged({ theme: 'dark' })));

  expect(webView().injected).toEqual([
    expect.stringContaining(`"scale":${1.5 * Dimensions.get('window').fontScale}}`),
    expect.stringContaining('"set-dark"'),
  ]);
  expect(webView()).toMatchObject({ loads: 1, props: { style: { backgroundColor: '#0b111c' } } });
});

test("a request with no sign of its frame, as Android's are, is judged as the whole page's", async () => {
  await open();
  pageSays(READY);
  expect(raise('onShouldStartLoadWithRequest', { url: SHOP })).toBe(false);
  expect(raise('onShouldStartLoadWithRequest', { url: SHOP, isTopFrame: false })).toBe(true);
  raise('onOpenWindow', { targetUrl: SHOP });
  expect(openURL).not.toHaveBeenCalled();
  await press('Open');
  expect(openURL).toHaveBeenCalledWith(SHOP);
});

test("Android's Back steps through the post's links, then is left to close it", async () => {
  const handlers = new Set<() => unknown>();
  await open();
  Object.assign(Platform, { OS: 'android' });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementationOnce((_name, handler) => {
    handlers.add(handler as () => unknown);
    return { remove: () => handlers.clear() };
  });
  pageSays(READY);
  const first = webView();
  pageSays({ type: 'link', url: `${POST.url}2` });
  expect(webViews).toHaveLength(2);

  act(() => expect([...handlers].map((handler) => handler())).toEqual([true]));

  expect(webViews).toEqual([first]);
  expect([first.loads, handlers.size]).toEqual([1, 0]);
});

test.each([
  ['ios', { url: POST.url }],
  ['android', { message: POST.url }],
])('on %s, Share link passes the address in the field that is read there', async (OS, content) => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await open();
  Object.assign(Platform, { OS });
  await press('Share link');
  expect(share.mock.calls[0]![0]).toMatchObject(content);
});

test('a link that no app takes is explained', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await open();
  pageSays({ type: 'link', url: 'coupang://product?id=1' });
  await wait(0);
  expect(screen.getByText('No app on this phone can open this link')).toBeOnTheScreen();
});
