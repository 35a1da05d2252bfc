import { BOARDS } from '@kkachi/contract/catalogue';
import { aBackup } from '@test/app/backup-files';
import { aBookmark, anAlert, aRule, numberedId, someBoards } from '@test/app/builders';
import { asyncStorage, phoneStorage } from '@test/app/fake-storage';
import { launchStore } from '@test/app/launch-store';

import { alertsArrived } from '@/lib/alerts/alerts-slice';
import type { AppStore } from '@/lib/store/create-store';

import { backupSchema, writeBackup } from '../backup-format';
import type { RestoreMode } from '../plan-restore';
import { restoreBackup } from '../restore-backup';
import { selectUserData } from '../select-user-data';

const dataOf = (store: AppStore) => selectUserData(store.getState());
const boardIdsOf = (store: AppStore) => dataOf(store).userBoards.map(({ boardId }) => boardId);
const ruleNumber = (number: number) => aRule({ id: numberedId(number), includeKeywords: [`word${number}`] });

function restore(store: AppStore, mode: RestoreMode, overrides = {}) {
  return store.dispatch(restoreBackup(backupSchema.parse(aBackup(overrides)), mode));
}

async function usedPhone(overrides = {}) {
  const store = await launchStore();
  await restore(store, 'replace', {
    userBoards: someBoards('zod-deal', 'clien-jirum'),
    bookmarks: [aBookmark({ postId: 'zod:1', savedAt: '2026-12-01T00:00:00Z' })],
    alertRules: [ruleNumber(50)],
    settings: { ...dataOf(store).settings, theme: 'light', spoilerKeywords: ['범인'] },
    ...overrides,
  });
  return store;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

it.each(['merge', 'replace'] as const)(
  'brings all of an export to a new phone by %s, for good',
  async (mode) => {
    const exported = dataOf(await usedPhone());
    phoneStorage.reset();
    await restore(await launchStore(), mode, JSON.parse(writeBackup(exported, numberedId(9), new Date())));
    expect(dataOf(await launchStore())).toEqual(exported);
  },
);

it('leaves only what the file holds after a replace', async () => {
  const store = await usedPhone();
  await restore(store, 'replace');
  expect(boardIdsOf(store)).toEqual(['clien-jirum', 'ppomppu-ppomppu']);
  expect(dataOf(store)).toMatchObject({
    bookmarks: [aBookmark()],
    alertRules: [aRule({ syncState: 'pending' })],
    settings: { theme: 'dark', spoilerKeywords: ['결말'] },
  });
});

it('puts bookmarks newest first, whatever their time zones', async () => {
  const older = aBookmark({ postId: 'clien:1', savedAt: '2027-01-05T17:00:00+09:00' });
  const newer = aBookmark({ postId: 'clien:2', savedAt: '2027-01-05T09:00:00Z' });
  expect(dataOf(await usedPhone({ bookmarks: [older, newer] })).bookmarks).toEqual([newer, older]);
});

it('writes the bookmarks once', async () => {
  const store = await usedPhone();
  const written: string[] = [];
  phoneStorage.beforeWrite = (keys) => written.push(...keys);
  await restore(store, 'replace');
  expect(written.filter((key) => key === 'kkachi:bookmarks')).toHaveLength(1);
});

it('still stores an unrelated change that storage had refused before it', async () => {
  const store = await usedPhone();
  phoneStorage.beforeWrite = () => Promise.reject(new Error('full'));
  store.dispatch(alertsArrived({ entries: [anAlert()], now: Date.now() }));
  await expect(store.persistence.saveNow()).rejects.toThrow('full');
  phoneStorage.beforeWrite = undefined;

  await restore(store, 'replace');
  expect((await launchStore()).getState().alerts.history).toHaveLength(1);
});

describe('a merge', () => {
  it('keeps what is on the phone and adds the rest, once however often it is done', async () => {
    const store = await usedPhone();
    await restore(store, 'merge');
    await restore(store, 'merge');
    expect(dataOf(store)).toMatchObject({
      userBoards: someBoards('zod-deal', 'clien-jirum', 'ppomppu-ppomppu'),
      bookmarks: [{ postId: 'clien:101' }, { postId: 'zod:1' }],
      alertRules: [{ id: numberedId(50) }, { id: numberedId(1) }],
      settings: { theme: 'light', textScale: 1.15, spoilerKeywords: ['범인', '결말'] },
    });
  });

  it('adds no second copy of a rule that was typed again', async () => {
    const store = await usedPhone();
    await restore(store, 'merge', { alertRules: [aRule({ includeKeywords: ['WORD50'] })] });
    expect(dataOf(store).alertRules).toMatchObject([{ id: numberedId(50) }]);
  });

  it('stops at 20 rules and 60 boards, and names what it left out', async () => {
    const ids = BOARDS.map(({ id }) => id);
    const rules = Array.from({ length: 22 }, (_, index) => ruleNumber(index + 1));
    const store = await usedPhone({
      userBoards: someBoards(...ids.slice(0, 59)),
      alertRules: rules.slice(0, 19),
    });
    const leftOut = await restore(store, 'merge', {
      userBoards: someBoards(...ids.slice(58, 62)),
      alertRules: rules.slice(18),
    });

    expect(boardIdsOf(store)).toEqual(ids.slice(0, 60));
    expect(dataOf(store).alertRules.map(({ id }) => id)).toEqual(rules.slice(0, 20).map(({ id }) => id));
    expect(leftOut).toMatchObject({
      boardIdsOverLimit: ids.slice(60, 62),
      rulesOverLimit: [{ id: numberedId(21) }, { id: numberedId(22) }],
    });
  });
});

it('drops boards that are not in the catalogue, from rules too, and names them', async () => {
  const store = await launchStore();
  const leftOut = await restore(store, 'replace', {
    userBoards: someBoards('zod-deal', 'gone-board', 'clien-jirum').reverse(),
    alertRules: [
      aRule({ sourceBoardIds: ['gone-deals', 'zod-deal'] }),
      aRule({ id: numberedId(2), sourceBoardIds: ['gone-deals'] }),
    ],
  });
  expect(dataOf(store)).toMatchObject({
    userBoards: someBoards('zod-deal', 'clien-jirum'),
    alertRules: [{ sourceBoardIds: ['zod-deal'] }],
  });
  expect(leftOut).toMatchObject({
    unknownBoardIds: ['gone-board', 'gone-deals'],
    unusableRules: [{ id: numberedId(2) }],
  });
});

it('changes nothing, now or after a restart, when storage has no room for the result', async () => {
  const store = await usedPhone();
  const before = dataOf(store);
  await expect(
    restore(store, 'replace', { bookmarks: [aBookmark({ title: 'x'.repeat(7_000_000) })] }),
  ).rejects.toThrow('full');
  expect(dataOf(store)).toEqual(before);
  expect(store.getState().storage.isSaveFailing).toBe(false);
  expect(dataOf(await launchStore())).toEqual(before);
});

it('never shows the screens or the rule sync a result that storage then refuses', async () => {
  const store = await usedPhone();
  const ruleIds = new Set([numberedId(50)]);
  store.subscribe(() => dataOf(store).alertRules.forEach(({ id }) => ruleIds.add(id)));
  phoneStorage.beforeWrite = () => Promise.reject(new Error('full'));

  await expect(restore(store, 'replace')).rejects.toThrow('full');
  expect([...ruleIds]).toEqual([numberedId(50)]);
});

it('takes back the part that storage accepted before it refused the rest, as a browser does', async () => {
  const store = await usedPhone();
  const before = dataOf(store);
  const multiSet = asyncStorage.multiSet;
  const rowByRow = jest.spyOn(asyncStorage, 'multiSet').mockImplementation(async (rows) => {
    for (const row of rows) await multiSet([row]);
  });

  await expect(
    restore(store, 'replace', { bookmarks: [aBookmark({ title: 'x'.repeat(7_000_000) })] }),
  ).rejects.toThrow('full');
  rowByRow.mockRestore();
  expect(dataOf(await launchStore())).toEqual(before);
});

it('leaves unreadable storage closed and whole when it refuses the restore too', async () => {
  const before = dataOf(await usedPhone());
  phoneStorage.beforeRead = phoneStorage.beforeWrite = () => Promise.reject(new Error('locked'));
  const store = await launchStore();

  await expect(restore(store, 'replace')).rejects.toThrow('locked');
  expect(store.getState().storage.status).toBe('unreadable');
  phoneStorage.beforeRead = phoneStorage.beforeWrite = undefined;
  await store.persistence.open();
  expect(dataOf(store)).toEqual(before);
});

it('mends unreadable storage, which is never open without its rules', async () => {
  await usedPhone();
  phoneStorage.rows.set('kkachi:rules', 'garbage');
  const store = await launchStore();
  const ruleCountsWhileOpen = new Set<number>();
  store.subscribe(
    () =>
      store.getState().storage.status === 'open' && ruleCountsWhileOpen.add(dataOf(store).alertRules.length),
  );

  await restore(store, 'merge');
  expect(ruleCountsWhileOpen).toEqual(new Set([1]));
  expect(dataOf(await launchStore()).bookmarks).toHaveLength(2);
});
