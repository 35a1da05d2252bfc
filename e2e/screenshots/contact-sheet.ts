import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

export interface Frame {
  file: string;
  caption: string;
}

const SHEET = `<style>
  body { margin: 0; font: 600 16px system-ui, sans-serif; color: #fff }
  main { display: inline-grid; grid-template-columns: repeat(4, auto); gap: 12px 16px; padding: 16px; background: #6b7482 }
  figure { margin: 0 }
  img { display: block; margin-top: 6px; border-radius: 20px }
</style><main></main>`;

export async function drawContactSheet(page: Page, path: string, frames: Frame[]): Promise<void> {
  await page.setContent(SHEET);
  const sheet = page.locator('main');
  const pictures = frames.map(({ file, caption }) => ({ caption, data: readFileSync(file, 'base64') }));
  await sheet.evaluate(async (main, all) => {
    for (const { caption, data } of all) {
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${data}` });
      main.appendChild(document.createElement('figure')).append(caption, image);
      await image.decode();
    }
  }, pictures);
  await sheet.screenshot({ path });
}
