import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import iconv from 'iconv-lite';
import { afterAll, describe, expect, it } from 'vitest';

const folder = mkdtempSync(path.join(tmpdir(), 'read-page-'));
const file = path.join(folder, 'list.html');
const page = `<tr class="baseList"><td><a class="baseList-title" href="view.php?id=ppomppu&no=7">똠얌꿍</a></td>
  <td><time class="baseList-time">23:58:01</time></td><td class="baseList-rec">3 - 0</td></tr>`;
writeFileSync(file, iconv.encode(page, 'cp949'));
afterAll(() => rmSync(folder, { recursive: true }));

const run = (...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'relay/src/sites/read-page.ts', ...args], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: folder },
  });

describe('read-page', () => {
  it('prints feed items, reading a file where npm was called, with the given time and charset', () => {
    const { stdout } = run(
      'ppomppu-ppomppu',
      'list.html',
      '--now',
      '2027-01-01T00:02:00+09:00',
      '--charset',
      'euc-kr',
    );
    expect(JSON.parse(stdout)).toEqual([
      {
        boardId: 'ppomppu-ppomppu',
        id: 'ppomppu:ppomppu-7',
        title: '똠얌꿍',
        url: 'https://m.ppomppu.co.kr/new/bbs_view.php?id=ppomppu&no=7',
        author: '',
        postedAt: '2026-12-31T14:58:01.000Z',
        upvotes: 3,
        comments: 0,
        thumbnailUrl: null,
        adult: false,
        ended: false,
        spoiler: false,
      },
    ]);
  });

  it.each([
    [['clien-jirum', file], 'holds no list'],
    [['nowhere', file], 'No board has that id'],
    [['clien-jirum', 'missing.html'], 'no such file'],
    [['clien-jirum', file, '--now', 'noon'], 'with its zone'],
  ])('exits 1 for %j, with the cause', (args, cause) => {
    expect(run(...args)).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining(cause) });
  });
});
