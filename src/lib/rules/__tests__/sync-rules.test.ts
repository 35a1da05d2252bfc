import { aRule, numberedId } from '@test/app/builders';
import { connectRelay, wire } from '@test/app/connect-relay';
import { launchStore } from '@test/app/launch-store';
import { syncStatesIn } from '@test/app/running-app';

import { pushChannel } from '@/lib/push/wiring';
import { settingsChanged } from '@/lib/settings/settings-slice';
import { createAppStore } from '@/lib/store/create-store';

import { ruleAdded, ruleChanged, ruleRemoved } from '../rules-slice';
import { syncRules } from '../sync-rules';

const relay = connectRelay();

async function syncedPhone(count: number) {
  const items = Array.from({ length: count }, (_, index) => aRule({ id: numberedId(index + 1) }));
  const store = await launchStore({ rules: { items } });
  await store.dispatch(syncRules());
  return {
    ...store,
    /** Syncs, and gives the calls that it took, such as `PUT rule 2`. */
    async sync() {
      const before = relay.calls().length;
      await store.dispatch(syncRules());
      return relay
        .calls()
        .slice(before)
        .map(({ method, path }) => {
          const [, , , resource = 'device', ruleId] = path.split('/');
          return `${method} ${ruleId ? `rule ${Number(ruleId.slice(-12))}` : resource}`;
        });
    },
  };
}

test('rules that the relay already has are not sent again', async () => {
  const phone = await syncedPhone(2);
  expect(await phone.sync()).toEqual(['GET rules']);
});

test('a changed adult filter registers every rule again', async () => {
  const phone = await syncedPhone(2);
  phone.dispatch(settingsChanged({ adultFilter: false }));
  expect(syncStatesIn(phone)).toEqual(['pending', 'pending']);

  expect(await phone.sync()).toEqual(['GET rules', 'PUT rule 1', 'PUT rule 2']);
  expect(relay.rules()).toMatchObject([{ adultFilter: false }, { adultFilter: false }]);
});

test('a changed push token registers the device and every rule again', async () => {
  const phone = await syncedPhone(2);
  const getToken = jest.spyOn(pushChannel, 'getToken').mockResolvedValue('another token');
  const calls = await phone.sync();
  getToken.mockRestore();

  expect(calls).toEqual(['PUT device', 'GET rules', 'PUT rule 1', 'PUT rule 2']);
  expect(relay.devices()).toMatchObject([{ pushToken: 'another token' }]);
});

test('a disabled rule stays on the phone and leaves the relay', async () => {
  const phone = await syncedPhone(1);
  phone.dispatch(ruleChanged({ id: numberedId(1), enabled: false }));

  expect(await phone.sync()).toEqual(['GET rules', 'DELETE rule 1']);
  expect(syncStatesIn(phone)).toEqual(['synced']);
});

test('at the limit, a 21st rule is not added, and a replacement is put after the delete', async () => {
  const phone = await syncedPhone(20);
  const extra = ruleAdded(aRule({ id: numberedId(21) }));
  phone.dispatch(extra);
  expect(syncStatesIn(phone)).toHaveLength(20);
  phone.dispatch(ruleRemoved({ id: numberedId(20) }));
  phone.dispatch(extra);

  expect(await phone.sync()).toEqual(['GET rules', 'DELETE rule 20', 'PUT rule 21']);
});

test.each([
  ['invalid_request', true],
  ['unavailable', false],
] as const)('a rule refused with %s does not block the rest (finished: %s)', async (code, isFinished) => {
  relay.disturb({ kind: 'refuse', path: numberedId(1), code });
  const phone = await syncedPhone(2);

  expect(syncStatesIn(phone)).toEqual(['failed', 'synced']);
  expect(await phone.dispatch(syncRules())).toBe(isFinished);
});

test.each(['succeeds', 'is dropped'])('a rule edited while its call %s stays pending', async (outcome) => {
  const phone = await syncedPhone(1);
  phone.dispatch(ruleChanged({ id: numberedId(1), minUpvotes: 10 }));
  if (outcome === 'is dropped') relay.disturb({ kind: 'drop', method: 'PUT' });
  wire.beforeCall = (call) =>
    call.startsWith('PUT') && phone.dispatch(ruleChanged({ id: numberedId(1), minUpvotes: 20 }));
  await phone.sync();

  expect(syncStatesIn(phone)).toEqual(['pending']);
});

test('being offline fails only the rules that had something to send', async () => {
  const phone = await syncedPhone(2);
  relay.disturb({ kind: 'drop' });
  phone.dispatch(ruleChanged({ id: numberedId(2), minUpvotes: 10 }));
  await phone.sync();

  expect(syncStatesIn(phone)).toEqual(['synced', 'failed']);
});

test('a store that has not loaded makes no call', async () => {
  const store = createAppStore();
  store.dispatch(ruleAdded(aRule()));

  expect(await store.dispatch(syncRules())).toBe(false);
  expect(relay.calls()).toEqual([]);
});
