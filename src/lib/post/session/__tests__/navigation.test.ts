import fc from 'fast-check';

import type { PageEvent } from '../session';
import { AD, NEXT, opening, POST, reading, SHOP } from './reader';

test("iOS asks about the shell's own load, and it is allowed", () => {
  expect(opening().allows(POST)).toBe(true);
});

test.each([SHOP, AD, 'market://details?id=a.b', 'https://theqoo.net/hot/1'])(
  'with no tap, %s is refused',
  (url) => {
    const reader = reading();
    expect([reader.allows(url), reader.opened, reader.page.loadId]).toEqual([false, [], 1]);
  },
);

test('a tap lets one navigation out, and only for a moment', () => {
  const reader = reading();
  reader.hears({ type: 'tap' });
  reader.allows(SHOP);
  reader.allows(AD);
  reader.hears({ type: 'tap' });
  reader.now += 1501;
  reader.allows(AD);
  expect(reader.opened).toEqual([SHOP]);
});

test('a pop-under cannot ride on the tap that opened a link', () => {
  const reader = reading();
  reader.hears({ type: 'tap' });
  reader.hears({ type: 'link', url: SHOP });
  reader.hears({ type: 'pop-up', url: AD });
  expect([reader.opened, reader.offered]).toEqual([[SHOP], []]);
});

test("an embedded video's pop-up is refused but offered", () => {
  const reader = reading();
  reader.hears({ type: 'pop-up', url: 'https://www.youtube.com/watch?v=1' });
  reader.hears({ type: 'pop-up', url: 'market://details?id=a.b' });
  expect([reader.opened, reader.offered]).toEqual([[], ['https://www.youtube.com/watch?v=1']]);
});

test('a reload goes through a new shell, since WebKit would load the page unguarded', () => {
  const reader = opening(`${POST}#comments`).loads();
  expect(reader.allows(`${POST}#comments`, 'reload')).toBe(false);
  expect(reader.page).toMatchObject({ mode: 'shell', loadId: 2 });
});

test('a jump within the page and a form sent to the site go ahead', () => {
  const reader = reading();
  expect([reader.allows(`${POST}#c1`), reader.allows(NEXT, 'form'), reader.allows(SHOP, 'form')]).toEqual([
    true,
    true,
    false,
  ]);
});

test.each([
  ['https://www.youtube.com/embed/1', true, true],
  ['about:srcdoc', true, true],
  [AD, true, false],
  [AD, false, true],
  ['itms-apps://apps.apple.com/app/1', false, false],
])('a frame at %s, with blocking %s, loads: %s', (url, isBlocking, expected) => {
  expect(reading().allows(url, 'frame', isBlocking)).toBe(expected);
});

test('a challenge page may redirect within its site', () => {
  const reader = opening();
  reader.hears({ type: 'fallback', reason: 'challenge' });
  expect([reader.loads().allows(`${POST}?passed=1`), reader.allows(SHOP)]).toEqual([true, false]);
});

test('a tapped link that redirects to a shop opens outside, and the post is as it was', () => {
  const reader = reading();
  reader.hears({ type: 'link', url: 'https://m.clien.net/buy/1' });
  reader.hears({ type: 'fallback', reason: 'redirect' });
  expect(reader.allows(AD)).toBe(false);
  expect(reader.opened).toEqual([AD]);
  expect(reader.page).toMatchObject({ url: POST, status: 'loaded', loadId: 1 });
});

test('a post whose own address leads off its site opens nothing', () => {
  const reader = opening();
  reader.hears({ type: 'fallback', reason: 'redirect' });
  expect([reader.allows(SHOP), reader.opened, reader.page.failure]).toEqual([false, [], 'elsewhere']);
});

test("a page cannot use its site's redirector to get out with no tap", () => {
  const reader = reading();
  reader.hears({ type: 'link', url: NEXT });
  reader.loads().hears({ type: 'redirect', url: 'https://m.clien.net/buy/1' });
  reader.hears({ type: 'fallback', reason: 'redirect' });
  expect([reader.allows(SHOP), reader.opened]).toEqual([false, []]);
});

test('a tapped photo shows in place, and an attachment goes to the browser', () => {
  const reader = reading();
  for (const file of ['a.zip', 'b.jpg']) {
    reader.hears({ type: 'link', url: `https://cdn.clien.net/${file}` });
    reader.hears({ type: 'fallback', reason: 'not-html' });
  }
  expect([reader.opened, reader.page.url]).toEqual([
    ['https://cdn.clien.net/a.zip'],
    'https://cdn.clien.net/b.jpg',
  ]);
});

test('with no tap, a page cannot start a download', () => {
  const reader = reading();
  reader.hears({ type: 'redirect', url: 'https://cdn.clien.net/a.apk' });
  reader.hears({ type: 'fallback', reason: 'not-html' });
  expect([reader.opened, reader.page.failure]).toEqual([[], 'elsewhere']);
});

test('whatever happens without a tap, nothing opens and the view stays on its site', () => {
  const url = fc.constantFrom(POST, NEXT, SHOP, AD, 'market://a', 'about:blank', '', 'https://theqoo.net/');
  const event = fc.record({
    type: fc.constantFrom(
      'ready',
      'loaded',
      'finished',
      'fallback',
      'timed-out',
      'lost',
      'redirect',
      'left-site',
      'pop-up',
      'navigation',
    ),
    url,
    title: fc.constant(''),
    reason: fc.constantFrom('redirect', 'challenge', 'not-html'),
    cause: fc.constantFrom('form', 'reload', 'unknown'),
  });
  const property = fc.property(fc.array(event, { maxLength: 30 }), (events) => {
    const reader = opening();
    for (const each of events) if (reader.hears(each as PageEvent)) expect([POST, NEXT]).toContain(each.url);
    expect(reader.opened).toEqual([]);
    expect([POST, NEXT]).toContain(reader.page.url);
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});
