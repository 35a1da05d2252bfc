import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { browserScript } from '../../dev/tools/browser-script';
import { LANGUAGES, stringsIn } from '../../src/lib/i18n/resources';
import type { Inspection } from './in-page/inspect';

function leavesOf(strings: object | string): string[] {
  return typeof strings === 'string' ? [strings] : Object.values(strings).flatMap(leavesOf);
}

const ownTexts = LANGUAGES.flatMap((language) => leavesOf(stringsIn(language))).map((text) =>
  text.replace(/\{\{count[^}]*\}\}|\d+/g, '#'),
);

/** Clipped or overlapping text, sideways scroll, and controls without a role, a label or a full target. */
export function findLayoutFaults(page: Page, wordsMayBreak = false): Promise<string[]> {
  const inspection: Inspection = { ownTexts, wordsMayBreak };
  return page.evaluate(browserScript('e2e/walk/in-page/inspect.ts', 'inspect', inspection));
}

/** What axe calls serious or critical. A post's page is its site's, so frames are not entered. */
export async function findAxeFaults(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.addScriptTag({ content: axe.source });
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ iframes: false, preload: false, resultTypes: ['violations'] })",
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary = '' }) => {
        const markup = html.replace(/ (class|style|dir)="[^"]*"/g, '').slice(0, 120);
        return `axe ${id}: ${markup} ${failureSummary.split('\n')[1]?.trim()}`;
      }),
    );
}

/** The web build takes the system's font scale from the root element. */
export function doubleSystemFontScale(page: Page): Promise<void> {
  return page.evaluate(() => {
    document.documentElement.style.fontSize = '200%';
    window.dispatchEvent(new Event('resize'));
  });
}
