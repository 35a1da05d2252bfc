import { CHARGERS, emitSampleDeals, LONGEST, manyRules } from '../scenes/alert-samples';
import { expect, test } from '../support/fixtures';
import { button, field, keywordChips } from './steps';

const KEYWORDS = 'Any of these keywords';

test('acceptance 3: saving an empty form shows an error and creates no rule', async ({
  app,
  page,
  relay,
}) => {
  await app.open('/alerts');
  await button(page, 'Create an alert').tap();
  await button(page, 'Save alert').tap();
  await expect(page.getByRole('alert')).toHaveText('Add at least one keyword or one minimum');

  await button(page, 'Back').tap();
  await expect(page.getByText('No alerts yet')).toBeVisible();
  expect(relay.devices()).toEqual([]);
});

test('a bad rule is refused with each reason, and saved once mended, with no Enter', async ({
  app,
  page,
  relay,
}) => {
  await app.open('/rule/new');
  await field(page, 'Minimum upvotes').fill('1e3');
  await field(page, KEYWORDS).fill('가'.repeat(41));
  await button(page, 'Clear all').click();
  await button(page, 'Save alert').click();
  await expect(page.getByRole('alert')).toHaveText([
    'A keyword can have at most 40 characters',
    'Enter a whole number from 0 to 100,000',
    'Choose at least one source',
  ]);

  await field(page, 'Minimum upvotes').fill('1,000');
  await field(page, KEYWORDS).fill('하기스 네이처메이드, 팸퍼스 베이비드라이, 9,900원');
  await page.getByRole('checkbox', { name: 'Clien' }).click();
  await button(page, 'Save alert').dblclick();
  await expect.poll(relay.rules).toMatchObject([
    {
      includeKeywords: ['하기스 네이처메이드', '팸퍼스 베이비드라이', '9,900원'],
      minUpvotes: 1000,
      sourceBoardIds: ['clien-jirum'],
    },
  ]);
});

test('a 21st rule is refused with the reason', async ({ app, page }) => {
  await app.open('/alerts', { state: { rules: { items: manyRules(20) } } });
  await button(page, 'New alert').tap();
  await expect(page.getByRole('dialog')).toContainText('You can have at most 20 alert rules');

  await app.reopen('/rule/new?like=charger');
  await expect(page.getByText('You can have at most 20 alert rules')).toBeVisible();
  await expect(button(page, 'Save alert')).toBeDisabled();
});

test('Enter during Korean composition makes one chip, and the field stays ready for the next', async ({
  app,
  page,
}) => {
  await app.open('/rule/new');
  await field(page, KEYWORDS).tap();
  const ime = await page.context().newCDPSession(page);
  await page.keyboard.insertText('모니');
  await ime.send('Input.imeSetComposition', { text: '터', selectionStart: 1, selectionEnd: 1 });
  // An input method reports Enter twice: while it composes, and again after it has committed.
  await ime.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 229 });
  await page.keyboard.insertText('터');
  await page.keyboard.press('Enter');

  await expect(keywordChips(page)).toHaveText([/^모니터/]);
  await expect(field(page, KEYWORDS)).toHaveValue('');
  await expect(field(page, KEYWORDS)).toBeFocused();
});

test('the preview follows the typing, and keeps to the spoiler and adult filters', async ({
  app,
  page,
  relay,
}) => {
  emitSampleDeals(relay);
  relay.emit({ title: '성인용 충전기', upvotes: 99, adult: true });
  relay.emit({ title: '결말 기념 충전기', upvotes: 99 });
  await app.open('/rule/new', { state: { settings: { spoilerKeywords: ['결말'] } } });
  await field(page, KEYWORDS).fill('충전기');
  await expect(page.getByText('4 deals would have alerted you')).toBeVisible();
  await field(page, 'None of these').fill('중고');
  await field(page, 'Minimum upvotes').fill('30');

  for (const text of [
    '2 deals would',
    '충전기 finds 4',
    '27 of 30 upvotes',
    'excluded by 중고',
    'About 7 deals a day reach 30',
    'Title hidden',
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expect(page.getByText(/성인용|결말/)).toHaveCount(0);
});

test('offline the preview says so, and the rule is saved and syncs later', async ({ app, page, relay }) => {
  const reconnect = relay.disturb({ kind: 'drop' });
  await app.open('/rule/new');
  await expect(page.getByText('No preview while offline')).toBeVisible();
  await field(page, KEYWORDS).fill('기저귀');
  await button(page, 'Save alert').tap();
  await expect(page.getByText('Sync failed')).toBeVisible();

  reconnect();
  await page.reload();
  await expect.poll(relay.rules).toMatchObject([{ includeKeywords: ['기저귀'] }]);
  await expect(page.getByText('Sync failed')).toBeHidden();
});

test("leaving with unsaved changes asks first, by the app's Back and the browser's", async ({
  app,
  page,
}) => {
  await app.open('/alerts', { state: { rules: { items: [CHARGERS] } } });
  await button(page, /^충전기/).tap();
  await field(page, 'Minimum upvotes').fill('5');
  // Playwright's own goBack would wait for the navigation that this is meant to stop.
  const browser = await page.context().newCDPSession(page);
  const { entries } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries.at(-2)!.id });
  await button(page, 'Keep editing').tap();
  await expect(field(page, 'Minimum upvotes')).toHaveValue('5');

  await button(page, 'Back').tap();
  await button(page, 'Discard').tap();
  await expect(page.getByText('30+ upvotes')).toBeVisible();
});

test('the focused field and Save stay in view when a keyboard takes half the screen', async ({
  app,
  page,
}) => {
  await app.open(`/rule/${LONGEST.id}`, { state: { rules: { items: [LONGEST] } } });
  await field(page, 'Minimum comments').tap();
  await page.setViewportSize({ width: 390, height: 420 });

  await expect(field(page, 'Minimum comments')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Save alert')).toBeInViewport({ ratio: 1 });
});

for (const [permission, place] of [
  ['granted', '/board/ppomppu-ppomppu'],
  ['default', '/alerts'],
] as const) {
  test(`with the permission ${permission}, saving a rule made from a deal leads to ${place}`, async ({
    app,
    page,
    relay,
    t,
  }) => {
    relay.emit({ title: '[11번가] 65W GaN 3포트 충전기 (17,900원/무료)' });
    await app.open('/board/ppomppu-ppomppu', { permission });
    for (const name of [t('feed.menu.open'), 'Alert me about deals like this', 'Add GaN', 'Save alert'])
      await button(page, name).tap();

    await expect(page).toHaveURL(({ pathname }) => pathname === place);
    await expect.poll(relay.rules).toMatchObject([{ includeKeywords: ['충전기', 'GaN'] }]);
  });
}
