import type { Locator, Page } from '@playwright/test';

import { button, field } from './alerts/steps';
import { CHARGERS } from './scenes/alert-samples';
import { expect, test } from './support/fixtures';

/** Notes where an element is at every frame from now on, and gives the places that were on screen. */
async function followPlaces(page: Page, selector: string) {
  const places = await page.evaluateHandle((followed) => {
    const seen = new Set<number>();
    (function note() {
      const top = document.querySelector(followed)?.getBoundingClientRect().top;
      if (top !== undefined && top < innerHeight) seen.add(Math.round(top));
      requestAnimationFrame(note);
    })();
    return seen;
  }, selector);
  return () =>
    places.evaluate((seen) => new Promise<number>((done) => requestAnimationFrame(() => done(seen.size))));
}

function isAnimated(part: Locator) {
  return part.evaluate((root) =>
    [root, ...root.querySelectorAll('*')].some((element) => {
      const { animationDuration, transitionDuration } = getComputedStyle(element);
      return parseFloat(animationDuration) > 0 || parseFloat(transitionDuration) > 0;
    }),
  );
}

for (const reducedMotion of ['reduce', 'no-preference'] as const) {
  test(`switches and skeletons follow the motion setting "${reducedMotion}"`, async ({
    app,
    page,
    relay,
  }) => {
    await page.emulateMedia({ reducedMotion });
    relay.disturb({ kind: 'stall', path: '/deals' });
    await app.open('/alerts', { state: { rules: { items: [CHARGERS] } } });
    await expect.poll(() => isAnimated(page.getByRole('switch'))).toBe(reducedMotion !== 'reduce');

    await button(page, /^충전기/).tap();
    await expect.poll(() => isAnimated(page.getByRole('progressbar'))).toBe(reducedMotion !== 'reduce');
  });
}

test.describe('with reduced motion', () => {
  test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

  test('a sheet opens and closes without sliding, and opens again', async ({ app, page }) => {
    await app.open('/alerts', { state: { rules: { items: [CHARGERS] } } });
    const countPlaces = await followPlaces(page, '[role=dialog]');
    for (let time = 0; time < 2; time++) {
      await button(page, 'Details').tap();
      await button(page, /^Close$/).tap();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }

    expect(await countPlaces()).toBe(1);
  });

  test('the editor jumps to a refused field without scrolling there', async ({ app, page }) => {
    await page.setViewportSize({ width: 390, height: 500 });
    await app.open('/rule/new', { state: { settings: { textScale: 1.5 } } });
    await page.getByText('Add a keyword or a minimum').scrollIntoViewIfNeeded();
    await expect(field(page, 'Any of these keywords')).not.toBeInViewport();
    const countPlaces = await followPlaces(page, 'input');
    await button(page, 'Save alert').tap();

    await expect(field(page, 'Any of these keywords')).toBeInViewport({ ratio: 1 });
    expect(await countPlaces()).toBe(2);
  });
});
