import { longBookmarks } from '@test/app/backup-files';
import { aBookmark, aRule } from '@test/app/builders';
import { phoneStorage } from '@test/app/fake-storage';
import { launchStore } from '@test/app/launch-store';
import { Platform } from 'react-native';

import { selectUserData } from '@/lib/backup/select-user-data';
import { settingsChanged } from '@/lib/settings/settings-slice';

import { createAppStore, type AppStore } from '../create-store';
import { readText, writeTexts } from '../rows';
import { userDataReplaced } from '../shared-actions';
import type { UserData } from '../user-data';

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(console, 'warn').mockImplementation();
});

function save(store: AppStore, data: Partial<UserData>) {
  store.dispatch(userDataReplaced({ ...selectUserData(store.getState()), ...data }));
  return store.persistence.saveNow();
}

function refuse() {
  throw new Error('Storage is unavailable');
}

describe('a launch', () => {
  it('finds what was saved, and writes nothing', async () => {
    await save(await launchStore(), { bookmarks: [aBookmark()] });
    const { writes } = phoneStorage;
    const store = await launchStore();
    await store.persistence.saveNow();
    expect(store.getState().bookmarks.items).toEqual([aBookmark()]);
    expect(phoneStorage.writes).toBe(writes);
  });

  it.each([
    ['cut short', '{"version":1,"state":{"items":[{"id"'],
    ['of another shape', '{"version":1,"state":{"items":7}}'],
    ['from a later release', '{"version":2,"state":{"items":[]}}'],
    ['missing its second row', '+{"version":1,"state":'],
  ])('leaves storage untouched when user data is %s', async (_name, text) => {
    phoneStorage.rows.set('kkachi:rules', text);
    const store = await launchStore({ settings: { theme: 'dark' } });
    const before = new Map(phoneStorage.rows);
    store.dispatch(settingsChanged({ theme: 'light' }));

    await expect(store.persistence.saveNow()).rejects.toThrow('not open');
    expect(store.getState().storage).toMatchObject({ status: 'unreadable', unreadableSlices: ['rules'] });
    expect(phoneStorage.rows).toEqual(before);
  });

  it('keeps the theme and text size while other data is unreadable', async () => {
    phoneStorage.rows.set('kkachi:bookmarks', 'garbage');
    const settings = { theme: 'dark', textScale: 1.5 } as const;
    expect((await launchStore({ settings })).getState()).toMatchObject({
      storage: { status: 'unreadable' },
      settings,
    });
    expect(phoneStorage.writes).toBe(0);
  });

  it('opens on a retry once storage answers', async () => {
    phoneStorage.beforeRead = refuse;
    const store = await launchStore({ settings: { theme: 'dark' } });
    phoneStorage.beforeRead = undefined;
    expect(await store.persistence.open()).toBe(true);
    expect(store.getState().settings.theme).toBe('dark');
  });

  it('is not undone by a slow read that answers after the retry', async () => {
    await launchStore({ settings: { theme: 'dark' } });
    const waiting: (() => void)[] = [];
    phoneStorage.beforeRead = () => new Promise<void>((resolve) => waiting.push(resolve));
    const store = createAppStore();
    const slowOpen = store.persistence.open();
    expect(store.getState().storage.status).toBe('loading');

    phoneStorage.beforeRead = undefined;
    await store.persistence.open();
    store.dispatch(settingsChanged({ textScale: 1.5 }));
    waiting.forEach((answer) => answer());
    await slowOpen;
    await store.persistence.saveNow();
    expect((await launchStore()).getState().settings).toMatchObject({ theme: 'dark', textScale: 1.5 });
  });

  it('gives up only what it cannot read, when told to', async () => {
    phoneStorage.rows.set('kkachi:bookmarks', 'garbage');
    const store = await launchStore({ settings: { theme: 'dark' } });
    await store.persistence.openAnyway();
    await store.persistence.saveNow();
    expect((await launchStore()).getState()).toMatchObject({
      storage: { status: 'open' },
      settings: { theme: 'dark' },
    });
  });

  it('drops an unreadable cache without asking', async () => {
    phoneStorage.rows.set('kkachi:cache', 'garbage');
    expect((await launchStore()).getState().storage.status).toBe('open');
  });
});

describe('a save', () => {
  it('reports a refusal, and makes it good at the next try', async () => {
    const store = await launchStore();
    phoneStorage.beforeWrite = refuse;
    await expect(save(store, { alertRules: [aRule()] })).rejects.toThrow('unavailable');
    expect(store.getState().storage.isSaveFailing).toBe(true);

    phoneStorage.beforeWrite = undefined;
    await store.persistence.saveNow();
    expect(store.getState().storage.isSaveFailing).toBe(false);
    expect((await launchStore()).getState().rules.items).toHaveLength(1);
  });

  it('drops a cache to make room for user data', async () => {
    const store = await launchStore();
    phoneStorage.rows.set('kkachi:cache', 'x'.repeat(5_000_000));
    await save(store, { bookmarks: longBookmarks(5000) });
    expect((await launchStore()).getState().bookmarks.items).toHaveLength(5000);
  });

  it.each([0, 1])('keeps text too long for one Android row whole, at emoji offset %i', async (offset) => {
    const text = `${'"'.repeat(offset + 1)}${'🔥'.repeat(600_000)}`;
    await writeTexts([['long', text]]);
    expect((await readText('long')) === text).toBe(true);

    await writeTexts([['long', '{}']]);
    expect([...phoneStorage.rows]).toEqual([['long', '{}']]);
  });
});
