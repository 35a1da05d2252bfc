import { expect } from '@playwright/test';

import { collectImagesCommand, setScaleCommand, showPageCommand } from '../../page-script/commands';
import { readPageMessage } from '../../page-script/protocol';
import { toScriptLiteral } from '../../page-script/script-literal';
import { makeShellHtml } from '../../page-script/shell';
import { AD_HOST, pageOfScripts, SCRIPT_WAYS } from './support/ad-ways';
import { inBothEngines, test } from './support/fixtures';
import { replyHtml, replyPicture } from './support/internet';
import { POST_URL } from './support/post-view';

// Nothing outside can see into the sandbox, so the post reports how it looks in the addresses that it asks for.
const POST = `${pageOfScripts(SCRIPT_WAYS)}<img src="/photo"><img src="https://${AD_HOST}/markup"><script>
  setInterval(() => {
    const { fontSize } = getComputedStyle(document.querySelector('p'));
    const red = getComputedStyle(document.documentElement).backgroundColor.match(/^rgb\\((\\d+)/)?.[1];
    new Image().src = 'https://report.example/' + fontSize + (red < 50 ? '-dark-' : '-light-') + document.compatMode;
  }, 100)</script>`;

const SHELL = makeShellHtml({ url: POST_URL, nonce: 'n0nce', scale: 1, dark: true, block: true }, 'parent');
const REPLIES = {
  'need-page': [showPageCommand(POST, 'utf-8')],
  loaded: [setScaleCommand(1.5), collectImagesCommand()],
};

const APP = `<iframe sandbox="allow-scripts"></iframe><script>
  const { shell, replies } = ${toScriptLiteral({ shell: SHELL, replies: REPLIES })};
  heard = [];
  onmessage = ({ data, source }) => {
    heard.push(data);
    for (const command of replies[JSON.parse(data).type] ?? []) source.postMessage(command, '*');
  };
  document.querySelector('iframe').srcdoc = shell</script>`;

inBothEngines(() => {
  test('in the web build’s sandboxed frame, the post is blocked, scaled, dark and gives up its images', async ({
    view,
  }) => {
    await view.open('<p>Before</p>');
    view.internet.answer = ({ hostname }) => (hostname === 'app.example' ? replyHtml(APP) : replyPicture());
    await view.engine.goto('https://app.example/');

    await expect.poll(() => view.reached('report.example')).toContain('24px-dark-CSS1Compat');
    const heard = async () =>
      ((await view.engine.evaluate('heard')) as string[]).map((data) => readPageMessage(data, 'n0nce'));
    await expect
      .poll(heard)
      .toContainEqual({ type: 'images', urls: ['https://m.ruliweb.com/photo'], found: 1 });
    expect((await heard()).map((message) => message?.type)).not.toContain('redirect');
    expect(view.reached(AD_HOST)).toEqual([]);
  });
});
