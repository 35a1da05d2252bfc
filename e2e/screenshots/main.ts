import { mkdirSync, readdirSync, statSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';

import { chromium } from '@playwright/test';

import { browserOptions } from '../../dev/tools/browser';
import { ensureBrowser } from '../../dev/tools/ensure-browser';
import { runTool } from '../../dev/tools/run-tool';
import { LANGUAGES } from '../../src/lib/i18n/resources';
import { drawContactSheet, type Frame } from './contact-sheet';
import { LOOKS, OUTPUT, shotName } from './shots';

const FRAMES_PER_SHEET = 8;

function framesOf(scene: string): Frame[] {
  return LANGUAGES.flatMap((language) =>
    LOOKS.map((look) => ({
      file: join(OUTPUT, scene, shotName(language, look)),
      caption: `${language} · ${look.theme} · text ${look.textScale}`,
    })),
  );
}

/** Scenes whose every picture was taken by this run, so that no sheet shows an old screen. */
function scenesShotSince(time: number): string[] {
  const folders = new Set(readdirSync(OUTPUT, { recursive: true, encoding: 'utf8' }).map(dirname));
  const isNew = ({ file }: Frame): boolean =>
    (statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0) > time;
  return [...folders].filter((folder) => framesOf(folder).every(isNew)).sort();
}

function planSheets(scenes: string[]): Map<string, Frame[]> {
  const sheets = new Map(scenes.map((scene) => [scene, framesOf(scene)]));
  for (const area of new Set(scenes.map(dirname))) {
    const inArea = scenes.filter((scene) => dirname(scene) === area);
    const covers = inArea.map((scene) => ({ ...framesOf(scene)[0]!, caption: scene }));
    if (covers.length === 1) continue;
    for (let page = 1; covers.length > 0; page += 1)
      sheets.set(`${area}-${page}`, covers.splice(0, FRAMES_PER_SHEET));
  }
  return sheets;
}

async function takeScreenshots(filter = ''): Promise<void> {
  const startedAt = Date.now();
  ensureBrowser();
  mkdirSync(OUTPUT, { recursive: true });
  const reachedAll = runTool(['playwright', 'test', '--config', 'e2e/screenshots'], { SCENES: filter });
  if (!reachedAll) process.exitCode = 1;

  const browser = await chromium.launch(browserOptions());
  const page = await browser.newPage({ viewport: { width: 1700, height: 1800 } });
  for (const [name, frames] of planSheets(scenesShotSince(startedAt))) {
    const path = join(OUTPUT, `${name}.png`);
    await drawContactSheet(page, path, frames);
    console.log(relative(process.cwd(), path));
  }
  await browser.close();
}

void takeScreenshots(process.argv[2]);
