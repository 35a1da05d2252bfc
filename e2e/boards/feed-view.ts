import type { Page } from '@playwright/test';

import { someBoards } from '../../test/app/builders';
import type { StoreSeed } from '../../test/app/storage-entries';
import { expect } from '../support/fixtures';

export const DEALS = 'ppomppu-ppomppu';
export const DEALS_PATH = `/board/${DEALS}`;

export function following(boardIds: string[], rest: StoreSeed = {}) {
  return { state: { boards: { items: someBoards(...boardIds) }, ...rest } };
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

export function row(page: Page, title: string) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

/** The texts that match, from top to bottom. Lists recycle their rows, so the page's own order says nothing. */
export function textsInOrder(page: Page, pattern: RegExp) {
  return page
    .getByText(pattern)
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((text) => text.textContent),
    );
}

export async function topOf(page: Page, title: string) {
  return (await row(page, title).boundingBox())!.y;
}

/** Scrolls down, paging as needed, until the row is the first in view and the list is still. */
export async function scrollTo(page: Page, title: string) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    if ((await row(page, title).count()) === 0) await page.mouse.wheel(0, 600);
    await row(page, title).evaluate((element) => element.scrollIntoView(), null, { timeout: 300 });
    await page.waitForTimeout(300);
    expect(Math.abs((await topOf(page, title)) - 110)).toBeLessThan(60);
  }).toPass({ intervals: [0] });
}

export async function untilStored(page: Page, slice: keyof StoreSeed, text: string | RegExp) {
  await expect
    .poll(() => page.evaluate((key) => localStorage.getItem(key) ?? '', `kkachi:${slice}`))
    .toMatch(text);
}
