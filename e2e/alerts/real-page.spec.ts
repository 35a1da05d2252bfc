import { listen } from '../../dev/tools/listen';
import { hasSavedPages, savedBytes, savedPage } from '../../test/saved-pages';
import { expect, test } from '../support/fixtures';
import { button, createRule, historyEntries } from './steps';

const DEAL = '[쿠팡] 짜파게티 사천 137g 8봉 (7,520원/무료)';

test.skip(!hasSavedPages, 'The saved pages are not here');

test('a real deal page becomes one alert, and neither another poll nor a relay restart adds one', async ({
  app,
  page,
  realRelay,
}) => {
  // This page gives its newest posts only a time of day, so on any day they are under 24 hours old.
  const saved = savedPage('1020-list-20260807');
  let polls = 0;
  const site = await listen(({ url }) => {
    if (!url.endsWith(saved.pageUrl.replace('https:/', ''))) return new Response(null, { status: 404 });
    polls += 1;
    return new Response(new Uint8Array(savedBytes(saved)), {
      headers: { 'Content-Type': `text/html; charset=${saved.charset}` },
    });
  });

  function twoMorePolls() {
    return expect.poll(() => polls).toBeGreaterThan(polls + 2);
  }

  try {
    const relay = await realRelay(site.url);
    await app.open('/alerts', { relayUrl: relay.url });
    await createRule(page, '짜파게티', { 'Minimum upvotes': '5', 'Minimum comments': '6' }, 'Ruliweb');
    await expect.poll(() => app.notifications.shown).toMatchObject([{ body: DEAL }]);
    await expect(historyEntries(page)).toContainText([DEAL]);

    await twoMorePolls();
    await relay.restart();
    await twoMorePolls();
    // Any repeat would have to arrive before this does.
    await button(page, 'Send a test alert').tap();
    await expect.poll(() => app.notifications.shown).toMatchObject([{ body: DEAL }, { title: 'Test alert' }]);
    await expect(historyEntries(page)).toHaveCount(2);
  } finally {
    await site.close();
  }
});
