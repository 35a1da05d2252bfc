import { postFromRoute } from '../post-from-route';

const POST = {
  postId: 'clien:1',
  boardId: 'clien-jirum',
  title: '충전기',
  url: 'https://m.clien.net/service/board/jirum/1',
};

const byLink = (params: unknown) => postFromRoute(params, () => false);

test('a link opens a post of a catalogue site', () => {
  expect(byLink(POST)).toEqual(POST);
});

test.each([
  'https://example.com/p/88123',
  'https://notclien.net/',
  'https://clien.net.example.com/',
  'https://example.com/?m.clien.net',
  'https://m.clien.net@example.com/',
  'https://example.com\\@m.clien.net/',
  'https://example.com@m.clien.net/',
  'https://m.clien.net:8443/',
  'javascript://m.clien.net/%0Aalert(1)',
  'file://m.clien.net/etc/hosts',
  `${POST.url}?${'a'.repeat(2000)}`,
])('a link cannot open address %#', (url) => {
  expect(byLink({ ...POST, url })).toBeNull();
});

test.each([undefined, {}, { url: [POST.url, POST.url] }])('a route with %j names no post', (params) => {
  expect(byLink(params)).toBeNull();
});

test("a link cannot dress one site's page as another site's post", () => {
  const url = 'https://theqoo.net/hot/1';
  expect(byLink({ ...POST, url })).toEqual({ postId: `theqoo:${url}`, boardId: 'theqoo', title: '', url });
});

test('the app itself may open any web address, but only a web address', () => {
  const post = { ...POST, url: 'https://example.com/p/88123' };
  expect(postFromRoute(post, () => true)).toEqual(post);
  expect(postFromRoute({ ...POST, url: 'javascript:alert(1)' }, () => true)).toBeNull();
});
