import { phoneStorage } from '@test/app/fake-storage';
import { launchStore } from '@test/app/launch-store';

// Phones hold this. Never edit it: a change of shape needs a migration.
import stored from './storage-version-1.json';

it.each(Object.entries(stored))('opens the %s that version 1 stored, whole', async (name, row) => {
  phoneStorage.rows.set(`kkachi:${name}`, JSON.stringify(row));
  expect((await launchStore()).getState()).toMatchObject({ storage: { status: 'open' }, [name]: row.state });
});
