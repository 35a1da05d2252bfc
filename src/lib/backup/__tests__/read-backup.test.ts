import { aBackup } from '@test/app/backup-files';
import { aBookmark, aRule } from '@test/app/builders';

import { readBackup } from '../read-backup';

function read(content: string | Buffer) {
  const bytes = new Uint8Array(Buffer.from(content));
  return readBackup({ size: bytes.length, bytes: async () => bytes });
}

const textOf = (overrides = {}) => JSON.stringify(aBackup(overrides));

describe('a backup file', () => {
  it('with only the required fields gets defaults for the rest, and gives up its device id', async () => {
    const { deviceId: _deviceId, ...settings } = aBackup().settings;
    const reading = await read(textOf());
    expect(reading).toHaveProperty('backup.settings', {
      ...settings,
      adsAllowedSiteIds: [],
      quietHours: { enabled: false, fromHour: 23, toHour: 7 },
    });
    expect(reading).toHaveProperty('backup.bookmarks', [aBookmark()]);
  });

  it.each([
    ['a BOM', `\uFEFF${textOf()}`],
    ['CRLF and tabs', `${JSON.stringify(aBackup(), null, '\t')}\n\n`.replaceAll('\n', '\r\n')],
    ['its keys in another order', JSON.stringify(Object.fromEntries(Object.entries(aBackup()).reverse()))],
    ['a field that this release does not know', textOf({ note: 'old phone' })],
  ])('with %s reads like a clean one', async (_name, text) => {
    expect(await read(text)).toEqual(await read(textOf()));
  });

  it('may have brackets, quotes and backslashes in its titles', async () => {
    const bookmarks = [aBookmark({ title: `"${'[{'.repeat(40)}\\` })];
    expect(await read(textOf({ bookmarks }))).toHaveProperty('backup.bookmarks', bookmarks);
  });

  it.each(
    [
      ['empty', ' \n'],
      ['cutShort', textOf().slice(0, -20)],
      ['otherVersion', textOf({ version: 2 }), '2'],
      ['otherJson', '{"name":"left-pad","version":"1.3.0"}'],
      ['otherJson', '[1, 2]'],
      ['notJson', 'title,url\nssd,https://zod.kr'],
      ['notText', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10, 0x5b])],
      ['notText', Buffer.from(`\uFEFF${textOf()}`, 'utf16le')],
      ['tooDeep', `{"version":1,"x":${'['.repeat(10_000)}${']'.repeat(10_000)}}`],
      ['badAddress', textOf({ bookmarks: [aBookmark({ url: 'javascript:alert(1)' })] }), 'bookmarks[0].url'],
      ['badField', textOf({ alertRules: [aRule({ minUpvotes: -1 })] }), 'alertRules[0].minUpvotes'],
      ['badField', textOf({ settings: undefined }), 'settings'],
      ['badField', textOf({ bookmarks: Array(1_000_000).fill(0) }), 'bookmarks'],
    ].map(([cause, content, detail]) => ({ cause, content, detail })),
  )('is refused as $cause', async ({ cause, content, detail }) => {
    expect(await read(content!)).toEqual({ kind: 'invalid', cause, detail });
  });

  it('is cut short wherever the cut falls, even inside a Korean letter', async () => {
    const whole = Buffer.from(textOf());
    const readings = await Promise.all(
      Array.from(whole.subarray(1), (_, index) => read(whole.subarray(0, index + 1))),
    );
    expect(new Set(readings.map((reading) => reading.kind === 'invalid' && reading.cause))).toEqual(
      new Set(['cutShort']),
    );
  });

  it('over 10 MB is refused without being read', async () => {
    const bytes = jest.fn();
    expect(await readBackup({ size: 10_000_001, bytes })).toMatchObject({ cause: 'tooLarge' });
    expect(bytes).not.toHaveBeenCalled();
  });
});
