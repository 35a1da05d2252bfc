import { button } from './alerts/steps';
import { CHARGERS } from './scenes/alert-samples';
import { expect, test } from './support/fixtures';

const state = { rules: { items: [CHARGERS] } };

test('a sheet holds the focus, closes on Escape and gives the focus back', async ({ app, page }) => {
  await app.open('/alerts', { state });
  await button(page, 'Details').press('Enter');
  await expect(button(page, /^Close$/)).toBeInViewport();
  for (const key of ['Tab', 'Tab', 'Shift+Tab']) {
    await page.keyboard.press(key);
    await expect(button(page, /^Close$/)).toBeFocused();
  }

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, 'Details')).toBeFocused();
});

test('Escape closes a sheet whose focused row has been replaced', async ({ app, page, relay, t }) => {
  const { boardId } = relay.emit({ title: 'monitor' });
  await app.open(`/board/${boardId}`, { state });
  for (const name of [t('feed.menu.open'), t('feed.menu.why')]) await button(page, name).press('Enter');
  await page.getByText(t('rules.verdict.noKeyword')).waitFor();
  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Enter pressed twice on Delete all data deletes nothing', async ({ app, page }) => {
  await app.open('/settings', { state });
  await button(page, 'Delete all data').press('Enter');
  await page.getByRole('dialog').locator(':focus').waitFor();
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');

  await expect(button(page, 'Delete everything')).toBeFocused();
});

test('Space works a switch and a radio button', async ({ app, page }) => {
  await app.open('/settings');
  for (const control of [
    page.getByRole('switch', { name: 'Quiet hours' }),
    page.getByRole('radio', { name: 'Dark' }),
  ]) {
    await control.press('Space');
    await expect(control).toBeChecked();
  }
});

test('Save keeps the focus when it refuses a rule', async ({ app, page }) => {
  await app.open('/rule/new');
  await button(page, 'Clear all').tap();
  await button(page, 'Save alert').press('Enter');

  await expect(page.getByText('Choose at least one source')).toBeVisible();
  await expect(button(page, 'Save alert')).toBeFocused();
});

test('Tab never lands in a tab that is not showing', async ({ app, page }) => {
  await app.open('/settings');
  await page.getByRole('tab', { name: 'Bookmarks' }).press('Enter');
  await page.getByRole('heading', { name: 'Bookmarks', exact: true }).waitFor();

  for (let presses = 0; presses < 10; presses++) {
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden="true"] :focus').count()).toBe(0);
  }
});
