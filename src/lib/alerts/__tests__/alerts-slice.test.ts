import { DAY_MS, INBOX_LIFETIME_MS } from '@kkachi/contract/limits';
import { aHistory, anAlert, numberedId } from '@test/app/builders';
import { connectRelay } from '@test/app/connect-relay';
import { phoneStorage } from '@test/app/fake-storage';
import { launchStore } from '@test/app/launch-store';

import { postOpened } from '@/lib/post/post-opened';
import { dealsApi } from '@/lib/relay/deals';

import { alertsArrived, allAlertsRead, selectUnreadAlertCount, storedAlerts } from '../alerts-slice';

const relay = connectRelay();
const { reducer } = storedAlerts;

function arrival(count: number, now: number, overrides = {}) {
  return alertsArrived({
    entries: Array.from({ length: count }, (_, n) =>
      anAlert({ postId: `ppomppu:ppomppu-${now}-${n}`, ...overrides }),
    ),
    now,
  });
}

test('the history keeps its newest 1,000 entries, and the newest 5,000 ids', () => {
  const state = [arrival(5000, 1), arrival(1, 2)].reduce(reducer, aHistory([]));
  expect([state.history.length, state.seen.length]).toEqual([1000, 5000]);
  expect(state.history[0]!.postId).toBe('ppomppu:ppomppu-2-0');
  expect(state.seen[0]![0]).toBe(state.history[0]!.id);
});

test('a history of very long titles and addresses stays near 1 MB, and loads again', async () => {
  const store = await launchStore();
  store.dispatch(
    arrival(5000, 1, { title: '한'.repeat(300), url: `https://example.com/${'a'.repeat(1900)}` }),
  );
  await store.persistence.saveNow();

  expect(Buffer.byteLength(phoneStorage.rows.get('kkachi:alerts')!)).toBeLessThan(1_100_000);
  expect((await launchStore()).getState().alerts.history.length).toBeGreaterThan(200);
});

test("an id is remembered for longer than the relay's inbox lasts, but not for ever", () => {
  const seenAfter = (ms: number) => [arrival(1, 0), arrival(1, ms)].reduce(reducer, aHistory([])).seen;
  expect(seenAfter(INBOX_LIFETIME_MS + 2 * DAY_MS)).toHaveLength(2);
  expect(seenAfter(30 * DAY_MS)).toHaveLength(1);
});

test('opening a post reads each of its entries, and Mark all read reads the rest', () => {
  const alerts = aHistory([anAlert(), anAlert({ ruleId: numberedId(2) }), anAlert({ postId: 'clien:7' })]);
  const opened = reducer(alerts, postOpened({ postId: anAlert().postId }));
  expect(opened.history.map(({ read }) => read)).toEqual([true, true, false]);
  expect(selectUnreadAlertCount({ alerts: reducer(opened, allAlertsRead()) })).toBe(0);
});

test('opening any other post leaves the history as it is, so that it is not written again', () => {
  const alerts = aHistory([anAlert()]);
  expect(reducer(alerts, postOpened({ postId: 'clien:7' }))).toBe(alerts);
});

test('an entry follows its deal as it ends and comes back', async () => {
  const { id: postId, boardId } = relay.emit({ title: 'charger' });
  const store = await launchStore({
    alerts: aHistory([anAlert({ postId }), anAlert({ postId: 'clien:7', ended: true })]),
  });
  for (const ended of [true, false]) {
    relay.emit({ title: 'charger', ended });
    await store.dispatch(dealsApi.endpoints.deals.initiate([boardId], { forceRefetch: true }));
    expect(store.getState().alerts.history).toMatchObject([{ ended }, { ended: true }]);
  }
  store.dispatch(dealsApi.util.resetApiState());
  // The store tells its subscribers of a query in the next frame.
  await new Promise(requestAnimationFrame);
});
