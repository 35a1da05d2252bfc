import { aRule } from '@test/app/builders';
import { connectRelay, wire } from '@test/app/connect-relay';
import { tray } from '@test/app/fake-notifications';
import { phoneStorage } from '@test/app/fake-storage';
import { launchStore } from '@test/app/launch-store';
import { titlesIn } from '@test/app/running-app';

import { checkForAlerts } from '../check-for-alerts';

const relay = connectRelay();

async function phoneAwaiting(posts: number) {
  const store = await launchStore({ rules: { items: [aRule()] } });
  await store.dispatch(checkForAlerts());
  await store.persistence.saveNow();
  for (let post = 1; post <= posts; post++) relay.emit({ title: `charger ${post}` });
  return store;
}

function refuse(): never {
  throw new Error('Refused');
}

function beforeEveryEffect(hook: (() => void) | undefined) {
  wire.beforeCall = wire.afterCall = phoneStorage.beforeWrite = tray.beforeShow = tray.afterShow = hook;
}

async function outcomeAfterRestart() {
  const store = await launchStore();
  await store.dispatch(checkForAlerts());
  await store.persistence.saveNow();
  return {
    entries: titlesIn(store).length,
    buzzes: tray.buzzes.length,
    waiting: relay.devices()[0]!.alerts.length,
  };
}

test.each([
  [1, 1],
  [3, 3],
  [5, 1],
])('dying at any step of a drain of %i alerts loses and doubles nothing', async (entries, buzzes) => {
  let step = 0;
  for (let hasDied = true; hasDied; step++) {
    [relay, phoneStorage, tray].forEach((fake) => fake.reset());
    const store = await phoneAwaiting(entries);
    let effects = 0;
    // A dead app has no further effect on anything.
    beforeEveryEffect(() => void (effects++ >= step && refuse()));
    await store.dispatch(checkForAlerts());
    await Promise.allSettled([store.persistence.saveNow()]);
    hasDied = effects > step;
    beforeEveryEffect(undefined);

    expect({ step, ...(await outcomeAfterRestart()) }).toEqual({ step, entries, buzzes, waiting: 0 });
  }
  expect(step).toBeGreaterThan(9);
});

test('a post that arrives after a crash is announced, and the summary shown before it is not repeated', async () => {
  const store = await phoneAwaiting(5);
  tray.afterShow = () => beforeEveryEffect(refuse);
  await store.dispatch(checkForAlerts());
  beforeEveryEffect(undefined);
  relay.emit({ title: 'late charger' });

  expect(await outcomeAfterRestart()).toEqual({ entries: 6, buzzes: 2, waiting: 0 });
  expect(tray.buzzes[1]!.body).toBe('late charger');
});

test('two drains that start together deliver once', async () => {
  const store = await phoneAwaiting(2);
  await Promise.all([store.dispatch(checkForAlerts()), store.dispatch(checkForAlerts())]);

  expect(await outcomeAfterRestart()).toEqual({ entries: 2, buzzes: 2, waiting: 0 });
});

test.each(['in the same run', 'after a restart'])(
  'an alert that storage refuses waits on the relay, and arrives once %s',
  async (when) => {
    const store = await phoneAwaiting(1);
    phoneStorage.beforeWrite = refuse;
    expect([await store.dispatch(checkForAlerts()), await store.dispatch(checkForAlerts())]).toEqual([
      false,
      false,
    ]);
    expect([tray.buzzes.length, relay.devices()[0]!.alerts.length]).toEqual([0, 1]);
    phoneStorage.beforeWrite = undefined;
    if (when === 'in the same run') await store.dispatch(checkForAlerts());

    expect(await outcomeAfterRestart()).toEqual({ entries: 1, buzzes: 1, waiting: 0 });
  },
);

test('a notification that the system refused is shown at the next launch, even offline', async () => {
  const store = await phoneAwaiting(1);
  tray.beforeShow = refuse;
  await store.dispatch(checkForAlerts());
  tray.beforeShow = undefined;
  relay.disturb({ kind: 'drop' });

  expect(await outcomeAfterRestart()).toEqual({ entries: 1, buzzes: 1, waiting: 0 });
});
