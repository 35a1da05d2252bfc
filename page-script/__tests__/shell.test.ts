import { spawnSync } from 'node:child_process';
import { runInNewContext } from 'node:vm';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { toScriptLiteral } from '../script-literal';
import { makeShellHtml } from '../shell';

const light = {
  url: 'https://m.clien.net/service/board/jirum/1',
  nonce: 'n',
  scale: 1,
  dark: false,
  block: true,
};
const postShell = (...args: string[]) =>
  spawnSync('npm', ['run', '-s', 'post-shell', '--', ...args], { encoding: 'utf8' });

describe('the shell', () => {
  it('is under 100 KB for a light post, which carries no Dark Reader', () => {
    expect(Buffer.byteLength(makeShellHtml(light))).toBeLessThan(100_000);
    expect(makeShellHtml(light)).not.toContain('darkreader');
  });

  it('holds nothing that would end its script early or keep it open', () => {
    const html = makeShellHtml({ ...light, dark: true, url: `${light.url}?q=</script><!--<script>` });
    expect(html.match(/<\/script|<!--/gi)).toEqual(['</script']);
  });

  it('passes any text to the page unchanged', () => {
    const text = fc.string({
      unit: fc.constantFrom('<', '/script>', '"', '\\', '`', '${', '\u2028', '\n', '똠'),
    });
    fc.assert(
      fc.property(text, (title) => runInNewContext(`(${toScriptLiteral({ title })}).title`) === title),
      { seed: 4 },
    );
  });
});

describe('post-shell', () => {
  it('prints exactly what the web view is given', () => {
    const { stdout } = postShell(light.url, '--scale', '1.5', '--dark', '--no-block');
    const nonce = /"nonce":"([^"]+)"/.exec(stdout)![1]!;
    expect(stdout).toBe(makeShellHtml({ url: light.url, nonce, scale: 1.5, dark: true, block: false }));
  });

  it.each([
    [['javascript:alert(1)'], 'must begin with https://'],
    [[light.url, '--scale', 'big'], '--scale takes a number'],
  ])('refuses %j and says why', (args, cause) => {
    expect(postShell(...args)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(cause),
    });
  });
});
