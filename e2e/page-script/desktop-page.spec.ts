import { expect } from '@playwright/test';

import { inBothEngines, test } from './support/fixtures';
import { replyPicture } from './support/internet';

const words = '데스크톱 화면에 맞춘 글도 읽을 수 있어야 합니다. '.repeat(10);

function overlap(one: string, other: string) {
  const [a, b] = [one, other].map((selector) => document.querySelector(selector)!.getBoundingClientRect());
  return a!.left < b!.right && b!.left < a!.right && a!.top < b!.bottom && b!.top < a!.bottom;
}

inBothEngines(() => {
  for (const viewport of [
    '',
    '<meta name="viewport" content="width=1280">',
    '<meta name="viewport" content="width=device-width">',
  ]) {
    test(`a desktop page is laid out at the phone’s width (${viewport || 'no viewport'})`, async ({
      view,
    }) => {
      await view.open(
        `<!doctype html>${viewport}<body style="min-width: 1200px; font-size: 14px">
        <div style="width: 1200px; margin: auto; display: flex"><nav style="flex: 0 0 300px">Menu</nav>
          <main style="width: 900px"><table width="900"><tr><td width="200">Author</td>
            <td class="view_content"><p>${words}</p><img src="/photo" width="880" height="440"></td></tr></table>
            <div style="margin-left: 320px; width: 580px"><p>${words}</p></div></main></div>`,
        { answer: ({ pathname }) => (pathname === '/photo' ? replyPicture(880, 440) : undefined) },
      );
      await view.until(() => innerWidth < 480 && visualViewport!.scale === 1);
      expect(await view.sidewaysScroll()).toBe(0);
      for (const width of await view.styles('p', 'width')) expect(parseFloat(width)).toBeGreaterThan(320);
      expect(await view.run(() => document.images[0]!.width / document.images[0]!.height)).toBeCloseTo(2, 1);
    });
  }

  test('a bar of fixed height grows to hold its words once they wrap', async ({ view }) => {
    await view.open(`<!doctype html><div style="width: 1200px">
      <nav style="height: 30px"><span>${'Menu item '.repeat(12)}</span></nav>
      <p class="view_content" style="margin: 0">${words}</p></div>`);
    await view.until(() => innerWidth < 480);
    expect(await view.run(overlap, 'span', 'p')).toBe(false);
  });

  for (const position of ['absolute', 'fixed']) {
    test(`a side column does not come to lie over the post (${position})`, async ({ view }) => {
      await view.open(`<!doctype html><div style="width: 1200px; position: relative">
        <p class="view_content" style="width: 900px">${words}</p>
        <aside style="position: ${position}; top: 0; right: 0; width: 230px; height: 700px">${words}</aside></div>`);
      await view.until(() => innerWidth < 480);
      expect(await view.run(overlap, 'aside', 'p')).toBe(false);
    });
  }

  test('a table of fixed columns is stacked across the whole page', async ({ view }) => {
    await view.open(`<!doctype html><table style="table-layout: fixed; width: 100%">
      <col width="40"><col><col width="250"><tr><td>1</td><td><p>${words}</p></td><td>Author</td></tr></table>`);
    await view.until(() => innerWidth < 480);
    expect(parseFloat((await view.styles('p', 'width'))[0]!)).toBeGreaterThan(320);
  });

  test('a tall icon does not stop the page from being fitted', async ({ view }) => {
    await view.open(
      `<!doctype html><svg width="10" height="20"></svg><p style="margin-left: 320px; width: 580px">${words}</p>`,
    );
    expect(await view.sidewaysScroll()).toBe(0);
  });
});
