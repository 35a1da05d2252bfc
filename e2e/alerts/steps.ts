import type { Page } from '@playwright/test';

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

export function field(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

export function keywordChips(page: Page) {
  return button(page, /^Remove /);
}

export function historyEntries(page: Page) {
  return page.getByRole('button').filter({ hasText: /just now|\d+ (min|h) ago/ });
}

/** From the Alerts tab and back to it. */
export async function createRule(
  page: Page,
  keyword: string,
  minimums: Record<string, string> = {},
  source = 'Ppomppu',
) {
  await button(page, 'New alert').tap();
  await field(page, 'Any of these keywords').pressSequentially(keyword);
  await page.keyboard.press('Enter');
  for (const [name, text] of Object.entries(minimums)) await field(page, name).fill(text);
  await button(page, 'Clear all').tap();
  await page.getByRole('checkbox', { name: source, exact: true }).tap();
  await button(page, 'Save alert').tap();
  await page.getByRole('switch', { name: `Alerts for ${keyword}` }).waitFor();
}
