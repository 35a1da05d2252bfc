import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

/** Presses a button that opens the file picker, and picks a file with this content. */
export async function pickFile(button: Locator, content: object | string) {
  const chooser = button.page().waitForEvent('filechooser');
  await button.tap();
  const buffer = Buffer.from(typeof content === 'string' ? content : JSON.stringify(content));
  // The type that some Android providers give JSON.
  await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/octet-stream', buffer });
}

export async function downloadBackup(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Backup/ }).tap();
  return readFile(await (await download).path(), 'utf8');
}

export async function corruptStored(page: Page, slice: string) {
  await page.evaluate((key) => localStorage.setItem(key, '{"version":1,"state":{"ite'), `kkachi:${slice}`);
  await page.reload();
}

export async function refuseWrites(page: Page) {
  const setItem = await page.evaluateHandle(() => {
    const original = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
    return original;
  });
  return () => setItem.evaluate((original) => void (Storage.prototype.setItem = original));
}
