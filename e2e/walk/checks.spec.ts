import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { doubleSystemFontScale, findAxeFaults, findLayoutFaults } from './checks';

function show(page: Page, body: string) {
  return page.setContent(`<!doctype html><html lang="en"><title>Planted</title>
    <meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
    <style>body { margin: 0; font: 16px/22px sans-serif } .over { position: absolute; top: 0; left: 0 }
    .line { width: 40px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
    .list { position: relative; height: 200px; overflow: hidden auto } .full { width: 60px; height: 44px }</style>${body}`);
}

const PLANTED: [string, string, RegExp][] = [
  [
    'text in a box of fixed height',
    '<div style="height: 10px; overflow: hidden">Deal</div>',
    /"Deal" is clipped/,
  ],
  ['text that outgrows its box', '<div style="height: 10px"><div>Deal</div></div>', /"Deal" spills/],
  [
    'text past the side of a list',
    '<div class="list"><p class="over" style="left: 380px">Deal</p></div>',
    /"Deal" is clipped/,
  ],
  [
    'text above the top of a list',
    '<div class="list"><div class="over" style="top: -12px">Deal</div></div>',
    /"Deal" is clipped/,
  ],
  ['an ellipsis in the app’s own words', '<div class="line">Bookmarks</div>', /"Bookmarks" is cut short/],
  ['a title with no width left', '<div class="line" style="width: 0">Kettle</div>', /"Kettle" is squeezed/],
  [
    'one of the app’s words on two lines',
    '<div style="width: 60px; overflow-wrap: anywhere">Bookmarks</div>',
    /broken across lines/,
  ],
  [
    'a placeholder wider than its field',
    '<input class="full" aria-label="Name" placeholder="The name of the site">',
    /clipped in its field/,
  ],
  [
    'text over text',
    '<div>Under</div><div class="over" style="pointer-events: none">Over</div>',
    /"Under" overlaps "Over"/,
  ],
  [
    'a row over another, below the fold',
    '<div class="list"><div class="over" style="top: 900px">One</div><div class="over" style="top: 908px; background: #fff">Two</div></div>',
    /"One" overlaps "Two"/,
  ],
  ['a page that scrolls sideways', '<div style="width: 500px">Wide</div>', /scrolls sideways/],
  [
    'a row that scrolls sideways',
    '<div style="overflow: auto"><div style="width: 500px">Wide</div></div>',
    /scrolls sideways/,
  ],
  [
    'a list left with a sliver',
    '<div class="list" style="height: 40px"><div style="height: 400px">Rows</div></div>',
    /too little room/,
  ],
  [
    'a small target',
    '<button style="width: 60px; height: 30px">Save</button>',
    /"Save" is a target of only 60×30/,
  ],
  [
    'a control without a role',
    '<div class="full" tabindex="0">Save</div>',
    /"Save" takes focus but has no role/,
  ],
  ['an icon button without a label', '<button class="full">&#xf101;</button>', /has no label/],
];

for (const [name, body, fault] of PLANTED) {
  test(`the layout check catches ${name}`, async ({ page }) => {
    await show(page, body);
    expect(await findLayoutFaults(page)).toEqual([expect.stringMatching(fault)]);
  });
}

test('the checks accept a shortened title, a long list and a toast over it', async ({ page }) => {
  await show(
    page,
    `<div class="list" tabindex="0">${'<div class="line">A site’s long title</div>'.repeat(30)}</div>
     <button class="full">Save</button><div class="over" style="background: #fff">Saved</div>`,
  );
  expect([...(await findLayoutFaults(page)), ...(await findAxeFaults(page))]).toEqual([]);
});

test('the axe check catches faint text and a switch without a state', async ({ page }) => {
  await show(page, '<p style="color: #bbb">Faint</p><div role="switch" tabindex="0">Ads</div>');
  expect(await findAxeFaults(page)).toEqual([
    expect.stringContaining('aria-required-attr'),
    expect.stringContaining('color-contrast'),
  ]);
});

test('a fixed height planted in the real app shows as soon as its text outgrows it', async ({
  app,
  page,
}) => {
  await app.open();
  const button = page.getByRole('button').filter({ hasText: 'Add boards' });
  await button.evaluate((element) => Object.assign(element.style, { height: '48px', overflow: 'hidden' }));
  expect(await findLayoutFaults(page)).toEqual([]);

  await app.changeSettings({ textScale: 1.5 });
  await doubleSystemFontScale(page);
  await expect.poll(() => findLayoutFaults(page)).toContain('"Add boards" is clipped');
});
