import { expect, test } from './support/fixtures';

const LIGHT = 'rgb(237, 242, 247)';
const DARK = 'rgb(11, 17, 28)';

for (const [theme, colorScheme, colour] of [
  ['dark', 'light', DARK],
  ['light', 'dark', LIGHT],
  ['system', 'dark', DARK],
] as const) {
  test(`the ${theme} theme on a ${colorScheme} system has its colour before the app loads`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await app.open('/', { state: { settings: { theme } } });
    await expect(page.locator('body')).toHaveCSS('background-color', colour);

    await page.route('**/*.js', (route) => route.abort());
    await page.reload();
    await expect(page.locator('#root')).toBeEmpty();
    await expect(page.locator('html')).toHaveCSS('background-color', colour);
  });
}
