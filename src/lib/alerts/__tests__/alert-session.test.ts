import { aRule, numberedId } from '@test/app/builders';
import { connectRelay } from '@test/app/connect-relay';
import { tray } from '@test/app/fake-notifications';
import { runApp, syncStatesIn, system, titlesIn, until } from '@test/app/running-app';

import { forgetThisDevice } from '@/lib/identity/erasure';
import { pushChannel } from '@/lib/push/wiring';
import { ruleAdded, ruleChanged } from '@/lib/rules/rules-slice';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { allDataDeleted, userDataReplaced } from '@/lib/store/shared-actions';

import * as retryTimer from '../retry-timer';

const relay = connectRelay();
const oneRule = { rules: { items: [aRule()] } };

function untilHeld() {
  return until(() => expect(relay.calls().at(-1)?.path).toContain('wait=10'));
}

/** So that only the event under test can cause another try. */
function withoutTimedRetries() {
  const timer = { schedule: jest.fn(), cancel: jest.fn(), reset: jest.fn() };
  jest.spyOn(retryTimer, 'createRetryTimer').mockReturnValueOnce(timer);
  return timer;
}

test('an alert arrives while the app is open', async () => {
  const app = await runApp();
  app.dispatch(ruleAdded(aRule()));
  expect(syncStatesIn(app)).toEqual(['pending']);
  await untilHeld();
  relay.emit({ title: 'charger' });

  await until(() => expect(tray.buzzes).toHaveLength(1));
  expect([titlesIn(app), syncStatesIn(app)]).toEqual([['charger'], ['synced']]);
  expect(app.getState().push.lastCheckedAt).not.toBeNull();
});

test('listening stops in the background, and what came meanwhile arrives on resume', async () => {
  const app = await runApp(oneRule);
  await untilHeld();
  system.leaveApp();
  relay.emit({ title: 'charger' });
  // This drain gets its turn only once the held call has been given up.
  await expect(pushChannel.collectAlerts((alerts) => Promise.reject(alerts))).rejects.toHaveLength(1);
  expect(titlesIn(app)).toEqual([]);
  system.resumeApp();

  await until(() => expect(tray.buzzes).toHaveLength(1));
});

test.each(['reconnect', 'resumeApp', 'launch'] as const)(
  'a failed rule is sent again on %s',
  async (event) => {
    withoutTimedRetries();
    const end = relay.disturb({ kind: 'drop' });
    let app = await runApp();
    app.dispatch(ruleAdded(aRule()));
    await until(() => expect(app.getState().pushStatus.isInboxUnreachable).toBe(true));
    expect(syncStatesIn(app)).toEqual(['failed']);
    if (event === 'launch') await app.quit();
    end();
    if (event === 'launch') app = await runApp();
    else system[event]();

    await untilHeld();
    expect([syncStatesIn(app), app.getState().pushStatus.isInboxUnreachable]).toEqual([['synced'], false]);
  },
);

test('a rule that the relay was too busy for is sent again unprompted', async () => {
  relay.disturb({ kind: 'refuse', path: '/rules/', code: 'rate_limited', times: 1 });
  await runApp(oneRule);

  await until(() => expect(relay.rules()).toHaveLength(1));
});

test('a relay too busy to hold calls is asked ever less often, although its short calls succeed', async () => {
  const timer = withoutTimedRetries();
  relay.disturb({ kind: 'refuse', path: 'wait=10', code: 'rate_limited' });
  const app = await runApp(oneRule);

  await until(() => expect(timer.schedule).toHaveBeenCalled());
  expect(timer.reset).not.toHaveBeenCalled();
  expect(app.getState().pushStatus.isInboxUnreachable).toBe(false);
});

test('a relay that is wiped under the open app gets its rules back', async () => {
  const app = await runApp(oneRule);
  await untilHeld();
  relay.wipe();
  relay.emit({ title: 'charger' });

  await until(() => expect(tray.buzzes).toHaveLength(1));
  expect(syncStatesIn(app)).toEqual(['synced']);
});

test('an edit made while its rule is being sent reaches the relay too', async () => {
  const release = relay.disturb({ kind: 'stall', method: 'PUT', path: '/rules/' });
  const app = await runApp(oneRule);
  await until(() => expect(relay.calls().at(-1)?.path).toContain('/rules/'));
  app.dispatch(ruleChanged({ id: aRule().id, minUpvotes: 30 }));
  release();

  await untilHeld();
  expect(relay.rules()).toMatchObject([{ minUpvotes: 30 }]);
});

test('restoring twenty rules that each meet a post makes one summary', async () => {
  const alertRules = Array.from({ length: 20 }, (_, n) =>
    aRule({ id: numberedId(n + 1), includeKeywords: [`<${n}>`] }),
  );
  alertRules.forEach(({ includeKeywords }) => relay.emit({ title: includeKeywords[0] }));
  const app = await runApp(oneRule);
  await untilHeld();
  app.dispatch(userDataReplaced({ alertRules, userBoards: [], bookmarks: [], settings: DEFAULT_SETTINGS }));

  await until(() => expect(tray.buzzes).toMatchObject([{ title: '20 deals met your rules' }]));
  expect(new Set(syncStatesIn(app))).toEqual(new Set(['synced']));
});

test.each([true, false])(
  'deleting all data leaves the relay with no device (rule on: %s)',
  async (enabled) => {
    const app = await runApp(oneRule);
    await untilHeld();
    app.dispatch(ruleChanged({ id: aRule().id, enabled }));
    await until(() => expect(syncStatesIn(app)).toEqual(['synced']));
    await forgetThisDevice();
    app.dispatch(allDataDeleted());

    await until(() => expect(relay.devices()).toEqual([]));
    await app.quit();
    expect(relay.devices()).toEqual([]);
  },
);
