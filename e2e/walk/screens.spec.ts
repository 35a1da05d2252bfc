import type { Page } from '@playwright/test';

import { TEXT_SCALES } from '../../src/lib/settings/settings';
import { expect } from '../support/fixtures';
import { settle } from '../support/hold-still';
import { PHONE } from '../support/phone';
import { testEachScene } from '../support/scene';
import { doubleSystemFontScale, findAxeFaults, findLayoutFaults } from './checks';

const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 768, height: 1024 };

testEachScene(async ({ app, page, language }) => {
  const sightings = new Map<string, Set<string>>();
  async function check(when: string, find: (page: Page) => Promise<string[]>): Promise<void> {
    await settle(page);
    const suspects = await find(page);
    if (suspects.length === 0) return;
    // On a busy machine a list can be caught between two layouts. A fault is what stays.
    await settle(page);
    for (const fault of (await find(page)).filter((again) => suspects.includes(again))) {
      sightings.set(fault, (sightings.get(fault) ?? new Set<string>()).add(when));
    }
  }

  // Roles and colours are the same in both languages.
  for (const theme of language === 'en' ? (['light', 'dark'] as const) : []) {
    await app.changeSettings({ theme });
    await check(theme, findAxeFaults);
  }

  for (const screen of [PHONE.viewport, TABLET, SMALL_PHONE]) {
    await page.setViewportSize(screen);
    for (const textScale of TEXT_SCALES) {
      await app.changeSettings({ textScale });
      await check(`${screen.width}@${textScale}`, findLayoutFaults);
    }
  }

  await doubleSystemFontScale(page);
  for (const screen of [SMALL_PHONE, PHONE.viewport]) {
    await page.setViewportSize(screen);
    await check(`${screen.width}@1.5×2`, () => findLayoutFaults(page, true));
  }

  const faults = [...sightings].map(([fault, when]) => `${fault} [${[...when].join(' ')}]`);
  expect(faults.length, `Faults [at width@text size]:\n${faults.join('\n')}`).toBe(0);
});
