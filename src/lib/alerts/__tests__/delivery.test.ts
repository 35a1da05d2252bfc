import { DAY_MS } from '@kkachi/contract/limits';
import type { UnknownAction } from '@reduxjs/toolkit';
import { aRule, numberedId } from '@test/app/builders';
import { connectRelay } from '@test/app/connect-relay';
import { tray } from '@test/app/fake-notifications';
import { launchStore } from '@test/app/launch-store';
import { titlesIn, until } from '@test/app/running-app';
import type { StoreSeed } from '@test/app/storage-entries';

import { ruleAdded, ruleChanged, ruleRemoved } from '@/lib/rules/rules-slice';
import { settingsChanged } from '@/lib/settings/settings-slice';
import { historyCleared } from '@/lib/store/shared-actions';

import { checkForAlerts, sendTestAlert } from '../check-for-alerts';
import { receiveAlerts } from '../receive-alerts';

const relay = connectRelay();
const { id } = aRule();

async function phoneWith(rules = [aRule()], settings: StoreSeed['settings'] = {}) {
  const store = await launchStore({ rules: { items: rules }, settings });
  const check = () => store.dispatch(checkForAlerts());
  await check();
  return { ...store, check };
}

test('a minimum of 17 alerts once, at 17, as votes go 16, 17, 15 and 20', async () => {
  const phone = await phoneWith([aRule({ minUpvotes: 17 })]);
  for (const upvotes of [16, 17, 15, 20]) {
    relay.emit({ title: 'USB-C Charger', upvotes, comments: 3 });
    await phone.check();
  }

  expect(phone.getState().alerts.history).toMatchObject([{ upvotes: 17, keyword: 'charger', read: false }]);
  expect(tray.buzzes).toMatchObject([
    { title: 'charger · Ppomppu · 17 upvotes · 3 comments', body: 'USB-C Charger', hasSound: true },
  ]);
  expect(relay.devices()[0]!.alerts).toEqual([]);
});

describe('a post that meets two rules makes two entries and one notification', () => {
  test.each([
    ['at once', null],
    ['one after the other', 30],
  ])('when it meets them %s', async (_, minUpvotes) => {
    const phone = await phoneWith([
      aRule({ includeKeywords: ['ssd'] }),
      aRule({ id: numberedId(2), includeKeywords: ['삼성'], minUpvotes }),
    ]);
    for (const upvotes of [0, 30]) {
      relay.emit({ title: '삼성 SSD 1TB', upvotes });
      await phone.check();
    }

    expect(titlesIn(phone)).toEqual(['삼성 SSD 1TB', '삼성 SSD 1TB']);
    expect(tray.buzzes).toHaveLength(1);
  });
});

test.each([
  [3, 3],
  [4, 1],
  [12, 1],
])('a new rule that meets %i posts of the last day makes %i notification(s)', async (posts, buzzes) => {
  relay.fill('ppomppu-ppomppu', posts);
  const phone = await phoneWith([aRule({ includeKeywords: ['post'] })]);

  expect(titlesIn(phone)).toEqual(Array.from({ length: posts }, (_, index) => `Post ${index + 1}`));
  expect(tray.buzzes).toHaveLength(buzzes);
  expect(tray.buzzes[0]!.title === `${posts} deals met your rules`).toBe(buzzes === 1);
});

test('switching a rule off and on, or editing it, repeats nothing', async () => {
  relay.emit({ title: 'charger' });
  const phone = await phoneWith();
  for (const change of [{ enabled: false }, { enabled: true }, { includeKeywords: ['charge'] }]) {
    phone.dispatch(ruleChanged({ id, ...change }));
    await phone.check();
    expect(relay.rules()).toHaveLength(change.enabled === false ? 0 : 1);
  }

  expect(titlesIn(phone)).toEqual(['charger']);
  expect(tray.buzzes).toHaveLength(1);
});

test.each([
  ['deleted', ruleRemoved({ id }), 0],
  ['switched off', ruleChanged({ id, enabled: false }), 0],
  ['given an exclusion', ruleChanged({ id, excludeKeywords: ['중고'] }), 1],
  ['put under the adult filter', settingsChanged({ adultFilter: true }), 1],
])('a rule %s offline makes no alert that the relay matched meanwhile', async (_, action, kept) => {
  const phone = await phoneWith([aRule(), aRule({ id: numberedId(2), includeKeywords: ['ssd'] })], {
    adultFilter: false,
  });
  const reconnect = relay.disturb({ kind: 'drop' });
  phone.dispatch(action);
  expect(await phone.check()).toBe(false);
  relay.emit({ title: '[19금] 중고 charger' });
  expect(relay.devices()[0]!.alerts).toHaveLength(1);
  reconnect();
  await phone.check();

  expect([titlesIn(phone), tray.buzzes, relay.devices()[0]!.alerts]).toEqual([[], [], []]);
  expect(relay.rules().filter((rule) => rule.id === id)).toHaveLength(kept);
});

describe('an alert that was in the inbox when its rule stopped wanting it', () => {
  async function droppedBy(action: UnknownAction) {
    const phone = await phoneWith([aRule(), aRule({ id: numberedId(2), includeKeywords: ['ssd'] })]);
    relay.emit({ title: '중고 charger' });
    phone.dispatch(action);
    await phone.check();
    expect([titlesIn(phone), relay.devices()[0]!.alerts]).toEqual([[], []]);
    return launchStore();
  }

  test.each([
    ['switched on again', ruleChanged({ id, enabled: false }), ruleChanged({ id, enabled: true })],
    ['brought back by Undo', ruleRemoved({ id }), ruleAdded(aRule())],
    [
      'rid of the exclusion',
      ruleChanged({ id, excludeKeywords: ['중고'] }),
      ruleChanged({ id, excludeKeywords: [] }),
    ],
  ])('arrives once when the rule is %s', async (_, action, undo) => {
    const phone = await droppedBy(action);
    phone.dispatch(undo);
    await phone.dispatch(checkForAlerts());
    await phone.dispatch(checkForAlerts());

    expect([titlesIn(phone), tray.buzzes.length]).toEqual([['중고 charger'], 1]);
  });

  test('stays away when the rule comes back with other keywords', async () => {
    const phone = await droppedBy(ruleRemoved({ id }));
    phone.dispatch(ruleAdded(aRule({ includeKeywords: ['monitor'] })));
    await phone.dispatch(checkForAlerts());

    expect(titlesIn(phone)).toEqual([]);
  });

  test('is forgotten after a day', async () => {
    const phone = await droppedBy(ruleRemoved({ id }));
    phone.dispatch(ruleAdded(aRule()));
    const tomorrow = Date.now() + DAY_MS;
    jest.spyOn(Date, 'now').mockReturnValueOnce(tomorrow);
    await phone.dispatch(receiveAlerts([]));

    expect(phone.getState().alerts).toMatchObject({ history: [], setAside: [] });
  });
});

test.each([
  ['kept', ['charger']],
  ['cleared', []],
])('a wiped relay gets the rules back at launch, and a %s history gains no duplicate', async (_, titles) => {
  relay.emit({ title: 'charger' });
  const phone = await phoneWith();
  const [device] = relay.devices();
  if (titles.length === 0) phone.dispatch(historyCleared());
  await phone.persistence.saveNow();
  relay.wipe();
  const relaunched = await launchStore();
  await relaunched.dispatch(checkForAlerts());

  expect(relay.devices()).toEqual([device]);
  expect(titlesIn(relaunched)).toEqual(titles);
  expect(tray.buzzes).toHaveLength(1);
});

test('with notifications denied alerts still reach history, and allowing them later brings no backlog', async () => {
  tray.permission = 'refused';
  relay.emit({ title: 'charger' });
  const phone = await phoneWith();
  tray.permission = 'granted';
  await phone.check();

  expect(titlesIn(phone)).toEqual(['charger']);
  expect(tray.buzzes).toEqual([]);
});

test('a test alert travels through the relay, even from a device that it has never heard of', async () => {
  const phone = await phoneWith([aRule({ enabled: false })]);
  expect(relay.calls()).toEqual([]);
  await phone.dispatch(sendTestAlert());

  await until(() => expect(relay.devices()[0]!.alerts).toEqual([]));
  expect(tray.buzzes).toMatchObject([{ title: 'Test alert' }]);
  expect(titlesIn(phone)).toEqual(['Test alert']);
});

test('more alerts than one call can acknowledge are all acknowledged', async () => {
  relay.fill('ppomppu-ppomppu', 600, () => ({ postedAt: new Date().toISOString() }));
  const phone = await phoneWith([1, 2].map((n) => aRule({ id: numberedId(n), includeKeywords: ['post'] })));

  expect(relay.devices()[0]!.alerts).toEqual([]);
  expect(titlesIn(phone)).toHaveLength(1000);
  expect(phone.getState().alerts.seen).toHaveLength(1200);
  expect(tray.buzzes).toHaveLength(1);
});
