import { expect } from '@playwright/test';

import { setScaleCommand } from '../../page-script/commands';
import { inBothEngines, test } from './support/fixtures';
import { reply, replyPicture } from './support/internet';
import { MOBILE_HEAD, type PostView } from './support/post-view';

/** Every `.t` is 14 px, each by another route. */
const SAMPLES = `${MOBILE_HEAD}<style>
    html { font-size: 10px } body { font-size: 14px } * { transition: all 2s }
    #firm#firm { font-size: 14px !important } .lined { font-size: 14px; line-height: 20px }
  </style>
  <p class="t lined">px</p><p class="t" style="font-size: 10.5pt">pt</p><p class="t" style="font-size: 1.4rem">rem</p>
  <p class="t" id="firm">important</p><p class="t" style="FONT-SIZE:14px!important;color:red">inline important</p>
  <div class="t" id="outer">outer <span class="t" style="font-size: 1em">em <b class="t">nested</b></span>
    <img src="/photo" style="width: 10em"></div>
  <table><tr><td class="t">table</td></tr></table><input class="t" style="font-size: 14px" value="field">`;

const LONG_POST =
  MOBILE_HEAD +
  `<p style="font-size: 14px">${'읽던 자리가 그대로 있어야 합니다. '.repeat(8)}</p>`.repeat(1500);

const sizes = async (view: PostView, selector = '.t') => [
  ...new Set((await view.styles(selector, 'font-size')).map((size) => +parseFloat(size).toFixed(2))),
];

inBothEngines(() => {
  test('14 px text is 21 px at 1.5 however its size is set, with no app to help', async ({ view }) => {
    await view.open(SAMPLES, { scale: 1.5, load: 'unaided' });
    await expect.poll(() => sizes(view)).toEqual([21]);
    expect(await view.styles('.lined', 'line-height')).toEqual(['30px']);
  });

  test('each step applies at once, photos keep their size, and 1 restores the page exactly', async ({
    view,
  }) => {
    await view.open(SAMPLES, {
      answer: ({ pathname }) => (pathname === '/photo' ? replyPicture() : undefined),
    });
    const markup = () => view.run(() => document.documentElement.outerHTML);
    const original = await markup();
    for (const [scale, size] of [
      [1.5, 21],
      [0.85, 11.9],
      [1.15, 16.1],
      [1.3, 18.2],
      [1, 14],
    ] as const) {
      await view.command(setScaleCommand(scale));
      expect(await sizes(view)).toEqual([size]);
      expect(await view.styles('img', 'width')).toEqual(['140px']);
    }
    expect(await markup()).toBe(original);
  });

  test('late comments, copies of scaled text and late stylesheets are scaled once', async ({ view }) => {
    await view.open(SAMPLES, {
      scale: 1.5,
      answer: ({ pathname }) =>
        pathname === '/late.css' ? reply('text/css', 'p.lined { font-size: 20px }') : undefined,
    });
    await expect.poll(() => sizes(view)).toEqual([21]);
    await view.run(() => {
      const outer = document.querySelector('#outer')!;
      outer.append(outer.cloneNode(true));
      outer.insertAdjacentHTML(
        'beforeend',
        '<div><p class="t">inherits</p><p class="t" style="font-size: 14px">fixed</p></div>',
      );
    });
    await expect.poll(() => sizes(view)).toEqual([21]);

    await view.run(() =>
      document.head.insertAdjacentHTML('beforeend', '<link rel="stylesheet" href="/late.css">'),
    );
    await expect.poll(() => sizes(view, '.lined')).toEqual([30]);
  });

  test('the line being read stays where it is, and the rest of a long post follows', async ({ view }) => {
    await view.open(LONG_POST);
    const top = () => view.run(() => document.querySelectorAll('p')[900]!.getBoundingClientRect().top);
    await view.run(() => document.querySelectorAll('p')[900]!.scrollIntoView());
    for (const scale of [1.5, 0.85, 1]) {
      await view.command(setScaleCommand(scale));
      expect(await sizes(view, 'p:nth-of-type(901)')).toEqual([+(14 * scale).toFixed(2)]);
      await expect.poll(() => sizes(view, 'p')).toHaveLength(1);
      expect(Math.abs(await top())).toBeLessThan(scale === 1 ? 2 : 24);
    }
  });

  test('larger text adds no sideways scroll, and boxes of a fixed height grow to hold it', async ({
    view,
  }) => {
    await view.open(`${MOBILE_HEAD}<body style="margin: 0; font: 14px monospace">
      <p>${'w'.repeat(43)}</p><p style="white-space: nowrap">${'word '.repeat(9)}</p><pre style="font: inherit">${'code '.repeat(9)}</pre>
      <div style="display: flex; white-space: nowrap">${'<span>eleven char</span>'.repeat(4)}</div>
      <table><tr>${'<td nowrap>nine char</td>'.repeat(4)}</tr></table>
      <div id="fixed" style="height: 20px; line-height: 20px; overflow: hidden"><span>${'word '.repeat(9)}</span></div>`);
    expect(await view.sidewaysScroll()).toBe(0);
    await view.command(setScaleCommand(1.5));
    expect(await view.sidewaysScroll()).toBe(0);
    expect(await view.styles('#fixed', 'height')).toEqual(['60px']);
  });
});
