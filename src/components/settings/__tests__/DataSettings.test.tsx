import { aBackup } from '@test/app/backup-files';
import { aBookmark, aHistory, anAlert, aRule, someBoards } from '@test/app/builders';
import { connectRelay } from '@test/app/connect-relay';
import { cookieJar } from '@test/app/fake-cookies';
import { disk } from '@test/app/fake-file-system';
import { phoneStorage } from '@test/app/fake-storage';
import { renderInApp } from '@test/app/render-in-app';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { RestoreHost } from '@/components/backup/RestoreHost';
import { selectUserData } from '@/lib/backup/select-user-data';
import { syncRules } from '@/lib/rules/sync-rules';

import { DataSettings } from '../DataSettings';

const DOCUMENTS = 'content://documents/';

const relay = connectRelay();

function showSettings() {
  disk.folders.add(DOCUMENTS);
  return renderInApp(
    <RestoreHost>
      <DataSettings />
    </RestoreHost>,
    {
      boards: { items: someBoards('zod-deal') },
      bookmarks: { items: [aBookmark()] },
      rules: { items: [aRule()] },
      alerts: aHistory([anAlert()]),
      opened: { postIds: ['zod:1'] },
      settings: { textScale: 1.3 },
    },
  );
}

async function press(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function backUp(choice: string) {
  await press(/^Backup/);
  await press(choice);
}

async function deleteAllData(outcome = /All data deleted/) {
  await press(/^Delete all data/);
  await press('Delete everything');
  await screen.findByText(outcome);
}

it('acceptance 11: a backup saved to a folder brings everything back after deleting all data', async () => {
  const store = await showSettings();
  const before = selectUserData(store.getState());
  disk.picked = DOCUMENTS;
  await backUp('Save to a folder');
  await screen.findByText('Backup saved');

  await deleteAllData();
  expect(store.getState()).toMatchObject({
    bookmarks: { items: [] },
    alerts: { history: [] },
    settings: { textScale: 1 },
  });

  disk.picked = [...disk.files.keys()][0]!;
  await press(/^Restore/);
  await press('Replace');
  await screen.findByText('Backup restored');
  await act(() => store.dispatch(syncRules()));

  expect(selectUserData(store.getState())).toEqual(before);
  expect(relay.rules()).toHaveLength(1);
  expect([...disk.files.keys()]).toEqual([expect.stringMatching(/^content:.*kkachi-backup-[\d-]+\.json$/)]);
});

it('does not let Cancel close a restore that is already being stored', async () => {
  await showSettings();
  disk.picked = `${DOCUMENTS}backup.json`;
  disk.files.set(disk.picked, new TextEncoder().encode(JSON.stringify(aBackup())));
  let finishWriting = () => {};
  const writing = new Promise<void>((resolve) => (finishWriting = resolve));
  phoneStorage.beforeWrite = () => writing;
  for (const name of [/^Restore/, 'Replace', 'Cancel']) await press(name);

  expect(screen.getByText('Restore this backup?')).toBeVisible();
  finishWriting();
  await screen.findByText('Backup restored');
});

it('puts the keyboard away, which would cover the choice of where to back up', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await showSettings();
  await press(/^Backup/);

  expect(dismiss).toHaveBeenCalled();
});

it('says nothing when the folder picker is cancelled, and says so when the folder refuses the file', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await showSettings();
  await backUp('Save to a folder');
  expect(screen.queryByText(/Backup saved|Could not save/)).toBeNull();

  disk.picked = 'content://ejected-card/';
  await backUp('Save to a folder');
  expect(await screen.findByText(/Could not save the backup/)).toBeVisible();
});

it('shares a backup as a file, of which deleting all data leaves no copy', async () => {
  await showSettings();
  await backUp('Send to another app');
  await backUp('Send to another app');
  await waitFor(() => expect(disk.shared).toHaveLength(2));
  expect(disk.files.size).toBe(1);

  await deleteAllData();
  expect(disk.files.size).toBe(0);
});

it('says that all data is deleted only once the sites’ cookies are gone too', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await showSettings();
  cookieJar.cookies = ['member=1'];
  cookieJar.refusesWrites = true;
  await deleteAllData(/Could not delete everything/);

  cookieJar.refusesWrites = false;
  await deleteAllData();
  expect(cookieJar.cookies).toEqual([]);
});

it('clears history only once asked, and keeps what a backup would hold', async () => {
  const store = await showSettings();
  const before = selectUserData(store.getState());
  await press(/^Clear history/);
  await press('Cancel');
  expect(store.getState().alerts.history).toHaveLength(1);

  await press(/^Clear history/);
  await press('Clear');
  expect(store.getState()).toMatchObject({ alerts: { history: [] }, opened: { postIds: [] } });
  expect(selectUserData(store.getState())).toEqual(before);
});
