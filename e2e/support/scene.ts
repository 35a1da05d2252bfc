import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename } from 'node:path';

import type { Page } from '@playwright/test';

import { fromRoot } from '../../dev/tools/project';
import { LANGUAGES, type Language } from '../../src/lib/i18n/resources';
import { test, type Fixtures } from './fixtures';
import { prepareHold } from './hold-still';

export type Stage = Omit<Fixtures, 'realRelay'> & { page: Page; language: Language };

/** One state of one screen. Each file in `e2e/scenes` exports a list of them as `scenes`. */
export interface Scene {
  name: string;
  /** Seeds the relay, opens the app with a seeded store, takes the steps and waits for the state to show. */
  reach(stage: Stage): Promise<void>;
}

/** Every scene, named `area/name`. `SCENES=area` or `SCENES=area/part of a name` narrows them. */
function loadScenes(): Scene[] {
  const [wantedArea = '', wantedName = ''] = (process.env.SCENES ?? '').split('/');
  const areas = readdirSync(fromRoot('e2e/scenes'))
    .filter((file) => file.endsWith('.ts'))
    .map((file) => basename(file, '.ts'));
  return areas
    .filter((area) => area.startsWith(wantedArea))
    .flatMap((area) => {
      const { scenes = [] }: { scenes?: Scene[] } = createRequire(__filename)(`../scenes/${area}.ts`);
      const wanted = scenes.filter(({ name }) => name.includes(wantedName));
      return wanted.map(({ name, reach }) => ({ name: `${area}/${name}`, reach }));
    });
}

/** Declares a test for each scene in each language, which reaches it and then calls `visit`. */
export function testEachScene(visit: (stage: Stage, sceneName: string) => Promise<void>): void {
  const scenes = loadScenes();
  for (const language of LANGUAGES) {
    test.describe(language, () => {
      test.use({ locale: language, contextOptions: { reducedMotion: 'reduce' } });
      for (const scene of scenes) {
        test(scene.name, async ({ app, page, relay, sites, touch, t }) => {
          const stage = { app, page, relay, sites, touch, t, language };
          const holdStill = await prepareHold(page);
          await scene.reach(stage);
          await holdStill();
          await visit(stage, scene.name);
        });
      }
    });
  }
}
