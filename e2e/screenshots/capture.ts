import { join } from 'node:path';

import { settle } from '../support/hold-still';
import { testEachScene } from '../support/scene';
import { LOOKS, OUTPUT, shotName } from './shots';

// A post restyles itself inside its frame, where the app's page cannot see when it has finished.
const POST_RESTYLE_MS = 700;

testEachScene(async ({ app, page, language }, sceneName) => {
  const folder = join(OUTPUT, sceneName.toLowerCase().replace(/[^\p{L}\d/]+/gu, '-'));
  for (const look of LOOKS) {
    await app.changeSettings(look);
    if (page.frames().length > 1) await page.waitForTimeout(POST_RESTYLE_MS);
    await settle(page);
    await page.screenshot({ path: join(folder, shotName(language, look)) });
  }
});
