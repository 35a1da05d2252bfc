import { aRule } from '@test/app/builders';
import { connectRelay, wire } from '@test/app/connect-relay';
import { tray } from '@test/app/fake-notifications';
import { phoneStorage } from '@test/app/fake-storage';
import { launchStore } from '@test/app/launch-store';

import { checkForAlerts } from '@/lib/alerts/check-for-alerts';
import { dealsApi } from '@/lib/relay/deals';

import { deleteAllData } from '../delete-all-data';

const relay = connectRelay();

function phoneWithAlertsWaiting() {
  for (const title of ['charger A', 'charger B']) relay.emit({ title });
  return launchStore({ rules: { items: [aRule()] } });
}

// The store tells its subscribers of a query in the next frame.
afterEach(() => new Promise(requestAnimationFrame));

it('leaves no trace in memory of the boards that were read', async () => {
  const store = await phoneWithAlertsWaiting();
  await store.dispatch(dealsApi.endpoints.deals.initiate(['ppomppu-ppomppu']));
  await store.dispatch(deleteAllData());

  expect(JSON.stringify(store.getState())).not.toMatch(/ppomppu|charger/);
});

it('keeps nothing of a reply that was on its way', async () => {
  const store = await phoneWithAlertsWaiting();
  wire.afterCall = (call) => call.endsWith('/alerts') && store.dispatch(deleteAllData());
  await store.dispatch(checkForAlerts());
  await store.persistence.saveNow();

  expect(store.getState().push.lastCheckedAt).toBeNull();
  expect(JSON.stringify([...phoneStorage.rows])).not.toContain('charger');
});

it('stops the notifications that were about to be shown', async () => {
  const store = await phoneWithAlertsWaiting();
  tray.afterShow = () => tray.buzzes.length === 1 && store.dispatch(deleteAllData());
  await store.dispatch(checkForAlerts());

  expect([tray.buzzes.length, tray.showing.size]).toEqual([1, 0]);
});
