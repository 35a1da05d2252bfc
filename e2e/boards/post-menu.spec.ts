import { aRule, numberedId } from '../../test/app/builders';
import { expect, test } from '../support/fixtures';
import { button, DEALS_PATH, row } from './feed-view';

test('a long press offers to bookmark a post without opening it', async ({ app, page, relay, touch }) => {
  relay.emit({ boardId: 'clien-park', title: 'A walk in the park' });
  await app.open('/board/clien-park');
  const finger = await touch.press(row(page, 'A walk in the park'));
  await expect(button(page, 'Share link')).toBeInViewport();
  await finger.lift();
  await expect(button(page, 'Why no alert?')).toHaveCount(0);

  await button(page, 'Bookmark').tap();
  await button(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Bookmarks' }).tap();
  await expect(row(page, 'A walk in the park')).toBeVisible();
});

test('the menu shares the post’s link', async ({ app, page, relay }) => {
  const shared: unknown[] = [];
  await page.exposeFunction('recordShare', (link: unknown) => shared.push(link));
  await page.addInitScript('navigator.share = (link) => recordShare(link)');
  const { url } = relay.emit({ title: 'Charger' });
  await app.open(DEALS_PATH);
  await button(page, 'More options').tap();
  await button(page, 'Share link').tap();
  await expect.poll(() => shared).toMatchObject([{ url }]);
});

test('a deal opens the editor prefilled', async ({ app, page, relay }) => {
  relay.emit({ title: '[11번가] 충전기 (17,900원/무료)' });
  await app.open(DEALS_PATH);
  await button(page, 'More options').tap();
  await button(page, 'Alert me about deals like this').tap();
  await expect(button(page, 'Remove 충전기')).toBeVisible();
});

test('"Why no alert?" answers for each rule', async ({ app, page, relay }) => {
  relay.emit({ title: '중고 charger', upvotes: 27 });
  const items = [
    aRule({ id: numberedId(1), minUpvotes: 30 }),
    aRule({ id: numberedId(2), excludeKeywords: ['중고'] }),
    aRule({ id: numberedId(3), sourceBoardIds: ['zod-deal'] }),
  ];
  await app.open(DEALS_PATH, { state: { rules: { items } } });
  await button(page, 'More options').tap();
  await button(page, 'Why no alert?').tap();
  await expect(page.getByRole('dialog')).toContainText(
    /27 of 30 upvotes.*excluded by 중고.*not one of its sources/,
  );
});
