import { manyBookmarks } from '../test/app/builders';
import { expect, test } from './support/fixtures';
import { settle } from './support/hold-still';

// Runs in the page. React draws in slices of one message each, so the second key lands between two of them.
async function deleteThenType(slices: number) {
  document.execCommand('delete');
  const { port1, port2 } = new MessageChannel();
  for (let slice = 0; slice < slices; slice++) {
    port2.postMessage(null);
    await new Promise((resolve) => (port1.onmessage = resolve));
  }
  document.execCommand('insertText', false, ' ');
}

for (const { path, letter, returning } of [
  { path: '/catalogue', letter: 'z', returning: 'Ppomppu' },
  { path: '/bookmarks', letter: '9', returning: 'Saved 2' },
]) {
  test(`${path} survives a key that lands while its list grows`, async ({ app, context, page }) => {
    await app.open(path, { state: { bookmarks: { items: manyBookmarks(20) } } });
    await (await context.newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 4 });
    const row = page.getByText(returning, { exact: true }).first();

    for (const slices of [1, 2, 4]) {
      await page.getByRole('textbox').fill(letter);
      await expect(row).toBeHidden();
      await settle(page);
      await page.evaluate(deleteThenType, slices);
      await expect(row).toBeVisible();
    }
  });
}
