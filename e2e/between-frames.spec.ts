import type { Page } from '@playwright/test';

import { someBoards } from '../test/app/builders';
import { button } from './alerts/steps';
import { expect, test } from './support/fixtures';
import { settle } from './support/hold-still';

const BOARD = 'ppomppu-ppomppu';
const state = { boards: { items: someBoards(BOARD, 'clien-jirum') } };

/** What `look` sees in each frame from now on, without repeats. */
async function film<Seen>(page: Page, look: () => Seen) {
  await page.evaluate(`window.film = [];
    (function frame() {
      const seen = (${look})();
      if (seen !== film.at(-1)) film.push(seen);
      requestAnimationFrame(frame);
    })()`);
  return () => settle(page).then(() => page.evaluate<Seen[]>('film'));
}

test('posts take the place of their skeleton with no empty frame', async ({ app, page, relay }) => {
  relay.fill(BOARD, 30);
  const answer = relay.disturb({ kind: 'stall', path: '/posts' });
  await app.open(`/board/${BOARD}`, { state });
  await page.getByRole('progressbar').waitFor();
  const frames = await film(
    page,
    () => !!document.querySelector('[role=progressbar], [aria-label="More options"]'),
  );
  answer();
  await button(page, 'More options').first().waitFor();

  expect(await frames()).toEqual([true]);
});

test('the boards stay on screen into and out of editing', async ({ app, page }) => {
  await app.open('/', { state });
  const frames = await film(page, () => document.body.textContent.includes('알뜰구매'));
  await button(page, 'Edit boards').tap();
  await page.getByText('Your boards').waitFor({ state: 'detached' });
  await button(page, 'Done').tap();
  await page.getByText('Your boards').waitFor();

  expect(await frames()).toEqual([true]);
});

test('the Quick menu’s tick moves once', async ({ app, page }) => {
  await app.open(`/board/${BOARD}`, { state });
  await button(page, 'Quick menu').tap();
  await page.getByRole('radio', { checked: true }).waitFor();
  const frames = await film(page, () =>
    [...document.querySelectorAll('[role=radio]')].findIndex(({ ariaChecked }) => ariaChecked === 'true'),
  );
  await page.getByRole('radio', { name: '알뜰구매' }).tap();
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  expect(await frames()).toEqual([1, 2, -1]);
});

test('the tab bar’s mark moves once', async ({ app, page }) => {
  await app.open('/', { state });
  const frames = await film(page, () => document.querySelector('[role=tab][aria-selected=true]')?.ariaLabel);
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('heading', { name: 'Settings' }).waitFor();

  expect(await frames()).toEqual(['Boards', 'Settings']);
});

test('the screen dims once for a sheet, with no blink as its backdrop takes over', async ({ app, page }) => {
  await app.open(`/board/${BOARD}`, { state });
  const frames = await film(page, () =>
    [...document.querySelectorAll('div')]
      .map((layer) => getComputedStyle(layer))
      .filter(({ backgroundColor }) => backgroundColor === 'rgba(6, 12, 24, 0.5)')
      .reduce((sum, { opacity }) => sum + Number(opacity), 0),
  );
  await button(page, 'Quick menu').tap();
  await page.getByRole('dialog').waitFor();

  const dimming = await frames();
  const drops = dimming.slice(1).map((now, index) => dimming[index]! - now);
  expect(dimming.at(-1)).toBeCloseTo(1, 1);
  expect(Math.max(...drops)).toBeLessThan(0.05);
});

test('a dimmed screen takes no taps while its sheet is being built', async ({ app, page }) => {
  await app.open(`/board/${BOARD}`, { state });
  await button(page, 'Quick menu').tap({ trial: true });

  const isReachable = await button(page, 'Quick menu').evaluate(async (opener: HTMLElement) => {
    const { x, y, width, height } = opener.getBoundingClientRect();
    opener.click();
    await new Promise(requestAnimationFrame);
    return opener.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
  expect(isReachable).toBe(false);
});
