import { destinationOf } from '../link-policy';

const POST = 'https://m.clien.net/service/board/jirum/1';

test.each([
  'https://www.coupang.com/vp/products/1?itemId=2&q=%EC%B6%A9',
  'https://click.linkprice.com/click.php?m=a&tu=https%3A%2F%2Fshop.example',
  'https://ad.doubleclick.net/ddm/clk/1;2;a?https://shop.example/',
  'http://shop.example/plain',
  'https://clien.net.shop.example/',
  'https://m.clien.net@shop.example/',
  'https://s.ppomppu.co.kr/?idno=ppomppu_1&target=aHR0cHM6Ly9zaG9wLmV4YW1wbGU=&encode=on',
  'https://www.ozbargain.com.au/goto/123',
  'https://quasarzone.com/link?link=aHR0cHM6Ly9zaG9wLmV4YW1wbGU=',
  'https://web.ruliweb.com/link.php?ol=https%3A%2F%2Fshop.example',
  'https://www.dealbada.com/bbs/link.php?bo_table=deal_domestic&wr_id=1&no=1',
  'https://unsafelink.com/https://shop.example/1',
  'coupang://product?id=1',
  'tel:15880000',
])('a tap on %s opens it outside, unchanged', (url) => {
  expect(destinationOf(url, POST)).toEqual({ kind: 'outside', url });
});

test.each([
  ['https://m.clien.net/service/board/park/2', POST],
  ['http://www.ppomppu.co.kr/zboard/view.php?id=ppomppu&no=2', POST],
  [`https://m.clien.net/login?next=${encodeURIComponent(POST)}`, POST],
  ['https://www.example.com/p/2', 'https://example.com/p/1'],
])('a tap on %s opens it in the app', (url, from) => {
  expect(destinationOf(url, from)).toEqual({ kind: 'inside', url });
});

test.each([
  'javascript:alert(1)',
  ' JaVa\tScript:alert(1)',
  'data:text/html,hello',
  'file:///data/data/app.kkachi/databases/RKStorage',
  'content://media/external/images/1',
  'kkachi://settings',
  'about:blank',
  'not an address',
  'intent://x#Intent;component=a/.B;end',
  'intent://x#Intent;S.browser_fallback_url=javascript%3Aalert(1);end',
])('a tap on %s opens nothing', (url) => {
  expect(destinationOf(url, POST)).toEqual({ kind: 'nowhere' });
});

test.each([
  [
    'intent://1#Intent;scheme=shop;package=a.b;S.browser_fallback_url=https%3A%2F%2Fshop.example%2F%3Fq%3Da+b%26n%3D%2525;end',
    'https://shop.example/?q=a+b&n=%25',
  ],
  ['intent://shop.example/item/1?a=b#Intent;scheme=https;package=a.b;end', 'https://shop.example/item/1?a=b'],
  ['intent:https://shop.example/1#Intent;end', 'https://shop.example/1'],
  ['intent://1#Intent;scheme=shop;package=a.b;end', 'https://play.google.com/store/apps/details?id=a.b'],
])('%s opens as %s', (intent, url) => {
  expect(destinationOf(intent, POST)).toEqual({ kind: 'outside', url });
});
