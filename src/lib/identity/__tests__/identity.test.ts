import { aRule } from '@test/app/builders';
import { connectRelay, wire } from '@test/app/connect-relay';
import { keychain } from '@test/app/fake-keychain';
import { tray } from '@test/app/fake-notifications';
import { phoneStorage } from '@test/app/fake-storage';
import { launchStore } from '@test/app/launch-store';
import { syncStatesIn } from '@test/app/running-app';

import { checkForAlerts } from '@/lib/alerts/check-for-alerts';
import { syncRules } from '@/lib/rules/sync-rules';
import { allDataDeleted } from '@/lib/store/shared-actions';

import { forgetThisDevice } from '../erasure';
import { getIdentity } from '../identity';

const relay = connectRelay();

async function registeredPhone() {
  const store = await launchStore({ rules: { items: [aRule()] } });
  await store.dispatch(checkForAlerts());
  await store.persistence.saveNow();
  return { ...store, ...(await getIdentity()) };
}

test('callers that ask together at first launch get one identity', async () => {
  const [first, second] = await Promise.all([getIdentity(), getIdentity()]);
  expect(second).toEqual(first);
  expect(new Set([first.deviceId, first.secret, first.pushToken]).size).toBe(3);
});

test('the secret stays out of ordinary storage', async () => {
  const { secret } = await registeredPhone();
  expect([...phoneStorage.rows.values()].join()).not.toContain(secret);
});

test('a stored identity that is beyond reading is replaced, without logging it', async () => {
  keychain.items.set('kkachi.identity', { value: 'secret-beyond-repair', accessible: 1 });
  expect(await getIdentity()).toEqual(await getIdentity());
  expect(jest.mocked(console.warn).mock.calls.join()).not.toContain('secret-be');
});

test("the relay's wrong_secret makes a new identity, which gets the rules and repeats no alert", async () => {
  relay.emit({ title: 'charger' });
  const phone = await registeredPhone();
  relay.disturb({ kind: 'refuse', path: phone.deviceId, code: 'wrong_secret' });

  expect(await phone.dispatch(checkForAlerts())).toBe(true);
  expect(relay.devices()[1]).toMatchObject({
    id: (await getIdentity()).deviceId,
    rules: [{ id: aRule().id }],
  });
  expect([syncStatesIn(phone), tray.buzzes.length]).toEqual([['synced'], 1]);
});

test("a Wi-Fi sign-in page's 403 leaves the identity alone", async () => {
  const phone = await registeredPhone();
  wire.beforeCall = () =>
    Promise.reject({ isAxiosError: true, response: { status: 403, data: '<h1>Sign in</h1>' } });

  expect(await phone.dispatch(syncRules())).toBe(false);
  expect((await getIdentity()).deviceId).toBe(phone.deviceId);
});

test('an erasure made offline, twice, survives a restart, and the old secret goes once it is confirmed', async () => {
  relay.emit({ title: 'charger' });
  const phone = await registeredPhone();
  const reconnect = relay.disturb({ kind: 'drop' });
  for (let time = 0; time < 2; time++) {
    await forgetThisDevice();
    phone.dispatch(allDataDeleted());
    expect(await phone.dispatch(syncRules())).toBe(false);
  }
  await phone.persistence.saveNow();
  expect([relay.devices().length, tray.showing.size]).toEqual([1, 0]);
  reconnect();

  expect(await (await launchStore()).dispatch(syncRules())).toBe(true);
  expect(relay.devices()).toEqual([]);
  expect(JSON.stringify([...keychain.items])).not.toMatch(
    new RegExp([phone.deviceId, phone.secret, phone.pushToken].join('|')),
  );
});

test('an erasure that the phone cannot record is refused, and changes nothing', async () => {
  const phone = await registeredPhone();
  keychain.refusesWrites = true;

  await expect(forgetThisDevice()).rejects.toThrow();
  expect((await getIdentity()).deviceId).toBe(phone.deviceId);
});
