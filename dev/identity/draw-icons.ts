import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { browserOptions } from '../tools/browser';
import { fromRoot } from '../tools/project';

interface Picture {
  size: number;
  /** The mark's width, as a share of the picture's. */
  share: number;
  css?: string;
}

const GRADIENT = 'main { background: linear-gradient(160deg, #123f94, #075f73) }';

// Android reads only the alpha of these. The bird is drawn white on black, and its brightness becomes alpha.
const STENCIL = `.sun, .feather { display: none } .body { fill: #fff } .legs { stroke: #fff }
  .patch { fill: #000 } main { background: #000; filter: url(#stencil) }`;
const STENCIL_FILTER = `<svg height="0"><filter id="stencil" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
  <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  1 0 0 0 0"/></filter></svg>`;

/** Android's launchers may cut away all but a middle circle of 66 dp in 108, and the tail reaches furthest. */
const ADAPTIVE_SHARE = 0.53;

const PICTURES: Record<string, Picture> = {
  icon: { size: 1024, share: 0.84, css: GRADIENT },
  favicon: { size: 96, share: 0.96, css: `${GRADIENT} main { border-radius: 22% }` },
  'adaptive-background': { size: 432, share: 0, css: GRADIENT },
  'adaptive-foreground': { size: 1024, share: ADAPTIVE_SHARE },
  'adaptive-monochrome': { size: 1024, share: ADAPTIVE_SHARE, css: `${STENCIL} main svg { translate: 6% }` },
  'notification-icon': { size: 96, share: 1, css: `${STENCIL} main svg { translate: 6.5%; scale: 1.1 }` },
  'splash-light': { size: 768, share: 1 },
  // The outline of the tail would vanish against the dark page.
  'splash-dark': { size: 768, share: 1, css: '.body { fill: #1a2c4a } .legs { stroke: #1a2c4a }' },
};

async function drawIcons(): Promise<void> {
  const mark = readFileSync(fromRoot('assets/identity/magpie.svg'), 'utf8');
  const browser = await chromium.launch(browserOptions());
  for (const [name, { size, share, css = '' }] of Object.entries(PICTURES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      main { position: fixed; inset: 0; display: grid; place-items: center }
      main svg { width: ${share * 100}% } ${css}
    </style>${STENCIL_FILTER}<main>${mark}</main>`);
    await page.screenshot({ path: fromRoot(`assets/images/${name}.png`), omitBackground: true });
    console.log(`assets/images/${name}.png`);
  }
  await browser.close();
}

void drawIcons();
