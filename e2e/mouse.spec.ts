import { manyBookmarks } from '../test/app/builders';
import { expect, test } from './support/fixtures';

test('a swipe with a mouse removes a row without opening it, and a click still opens one', async ({
  app,
  page,
}) => {
  await app.open('/bookmarks', { state: { bookmarks: { items: manyBookmarks(2) } } });
  await page.getByText('Saved 1').hover();
  const { y } = (await page.getByText('Saved 1').boundingBox())!;
  await page.mouse.move(280, y + 8);
  await page.mouse.down();
  await page.mouse.move(90, y + 8, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await expect(page).toHaveURL(/bookmarks$/);
  await page.getByText('Saved 2').click();
  await expect(page).toHaveURL(/\/post/);
});
