import { CHARGERS, sampleHistory, TALKED_ABOUT } from '../scenes/alert-samples';
import { expect, test } from '../support/fixtures';
import { button, field, historyEntries } from './steps';

const state = { rules: { items: [CHARGERS, TALKED_ABOUT] } };

test('a rule is edited, and switched off and on', async ({ app, page, relay }) => {
  const onRelay = () => relay.rules().find(({ id }) => id === CHARGERS.id);
  await app.open('/alerts', { state });
  await button(page, /^충전기/).tap();
  await button(page, 'Remove charger').tap();
  await field(page, 'Minimum upvotes').fill('');
  await button(page, 'Save alert').tap();
  await expect.poll(onRelay).toMatchObject({ includeKeywords: ['충전기'], minUpvotes: null });

  await page.getByRole('switch', { name: '충전기', checked: true }).tap();
  await expect.poll(onRelay).toBeUndefined();
  await page.getByRole('switch', { name: '충전기', checked: false }).tap();
  await expect.poll(onRelay).toBeDefined();
});

for (const way of ['a swipe', 'the editor']) {
  test(`a rule deleted by ${way} comes back in its place with Undo`, async ({ app, page, relay, touch }) => {
    await app.open('/alerts', { state });
    await page.getByText('Last checked just now').waitFor();
    const { y, height } = (await button(page, /^충전기/).boundingBox())!;
    // Not a flick, after which Chromium takes the next tap to mean "stop".
    if (way === 'a swipe') await touch.drag(button(page, /^충전기/), { x: 20, y: y + height / 2 });
    else for (const name of [/^충전기/, 'Delete rule']) await button(page, name).tap();
    await expect(page.getByRole('switch')).toHaveCount(1);

    await button(page, 'Undo').tap();
    await expect(page.getByRole('switch').first()).toHaveAccessibleName(/충전기/);
    await expect(page.getByText('Synced', { exact: true })).toHaveCount(2);
    await expect.poll(relay.rules).toHaveLength(2);
  });
}

test('a word picked from an entry is excluded from its rule', async ({ app, page, relay }) => {
  await app.open('/alerts', { state: { ...state, alerts: sampleHistory() } });
  await button(page, 'Fewer alerts like [11번가]').tap();
  await button(page, 'Exclude 3포트').tap();

  await expect(page.getByText('Not 중고, 3포트')).toBeVisible();
  await expect.poll(() => relay.rules()[0]?.excludeKeywords).toEqual(['중고', '3포트']);
});

test('history learns that a deal has ended, and hides a spoiler until it is asked for', async ({
  app,
  page,
  relay,
}) => {
  const deal = { title: '최종화 기념 충전기', upvotes: 40, spoiler: true };
  relay.emit(deal);
  await app.open('/alerts', { state });
  await expect(historyEntries(page)).toContainText('Title hidden by the spoiler filter');
  await expect(historyEntries(page)).not.toContainText('Ended');

  relay.emit({ ...deal, ended: true });
  await page.reload();
  await historyEntries(page).tap();
  await expect(historyEntries(page)).toContainText(/최종화 기념 충전기.*Ended.*충전기 · charger/);
});

test('a rule says which of its sources is failing', async ({ app, page, relay }) => {
  relay.setFailing('zod-deal');
  await app.open('/alerts', { state });

  await expect(button(page, /^Any deal/)).toContainText('Unavailable for now: ZOD');
  await expect(button(page, /^충전기/)).not.toContainText('Unavailable');
});

test('a tapped notification closes the sheet that would cover its post', async ({ app, page, relay }) => {
  relay.emit({ title: '충전기', upvotes: 40 });
  await app.open('/alerts', { state });
  await expect.poll(() => app.notifications.shown).toHaveLength(1);
  await button(page, 'Details').tap();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
  await app.notifications.tap();

  await expect(page.getByRole('heading', { name: '충전기' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a sheet that is asked for while it slides away opens again', async ({ app, page }) => {
  await app.open('/alerts', { state });
  await button(page, 'Details').tap();
  const first = await page.getByRole('dialog').elementHandle();
  await button(page, /^Close$/).tap();
  await button(page, 'Details').dispatchEvent('click');
  await first!.waitForElementState('hidden');

  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
});
