import { expect, test } from './fixtures';
import { DEAL_TITLE, postPath } from './post-view';

const SHIELD = 'Ad blocking';
const APPEARANCE = 'Text size and theme';

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  for (const names of [
    [SHIELD, APPEARANCE],
    [SHIELD, APPEARANCE, SHIELD],
  ]) {
    test(`of ${names.length} sheets asked for in a rush, the last shows and none is lost (motion: ${reducedMotion})`, async ({
      app,
      page,
      sites,
    }) => {
      test.slow();
      await page.emulateMedia({ reducedMotion });
      await app.open(postPath(sites.emit({ title: DEAL_TITLE })));

      async function close(name: string) {
        await page.getByRole('dialog', { name }).waitFor();
        await expect(page.getByRole('dialog')).toHaveCount(1);
        await page.getByRole('dialog', { name }).getByRole('button', { name: 'Close' }).tap();
        await expect(page.getByRole('dialog')).toHaveCount(0);
      }

      for (const framesApart of [0, 1, 3, 8]) {
        await page.getByRole('button', { name: SHIELD }).tap({ trial: true });
        await page.evaluate(
          async (rush) => {
            for (const name of rush.names) {
              document.querySelector<HTMLElement>(`[role=button][aria-label^="${name}"]`)!.click();
              await Promise.resolve();
              for (let frame = 0; frame < rush.framesApart; frame++) await new Promise(requestAnimationFrame);
            }
          },
          { names, framesApart },
        );
        await close(names.at(-1)!);

        await page.getByRole('button', { name: names.at(-2)! }).tap();
        await close(names.at(-2)!);
      }
    });
  }
}
