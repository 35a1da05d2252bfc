import { afterEach, expect, it, vi } from 'vitest';

import { mannersFor } from '../manners';
import { Pace } from '../pace';
import { SiteQueue } from '../site-queue';
import { hang, HUMOR, sendList, startSite, until } from './scripted-site';

const PATIENT = { timeoutMs: 600_000, graceMs: 600_000 };
const boardsAsked = (site) => site.asked.map(({ url }) => /id=(\w+)/.exec(url)[1]);
const browse = (source, page = 1) => source.list(HUMOR, page, 'browsing');
const hangForReaders = (request, response) => request.url.includes('humor') || sendList(request, response);

/** What the database gives processes: one holder at a time. */
function sharedTurn() {
  let last = Promise.resolve();
  return (_siteId, work) => (last = last.then(work));
}

afterEach(() => vi.useRealTimers());

it('asks one thing at a time, polls before the readers who came earlier', async () => {
  const site = await startSite({ pages: hang, manners: PATIENT });
  const outcomes = [browse(site.source, 1), browse(site.source, 2), site.poll(1), site.poll(2)];
  for (let answered = 0; answered < 4; answered++) {
    await until(() => site.asked.length > answered);
    expect(site.asked).toHaveLength(answered + 1);
    sendList(site.asked[answered], site.asked[answered].response);
  }
  await Promise.all(outcomes);
  expect(boardsAsked(site)).toEqual(['humor', 'ppomppu', 'ppomppu', 'humor']);
});

it("cuts off a reader's hanging request for a poll, and asks again afterwards", async () => {
  const site = await startSite({ pages: hang, manners: { ...PATIENT, graceMs: 10 } });
  const reading = browse(site.source);
  await until(() => site.asked.length === 1);
  site.pages = sendList;
  expect([(await site.poll()).kind, (await reading).kind]).toEqual(['posts', 'posts']);
  expect(boardsAsked(site)).toEqual(['humor', 'ppomppu', 'humor']);
  await until(() => site.asked[0].response.closed);
});

it('never blames a board for being cut off by polls, however often', async () => {
  const site = await startSite({ pages: hangForReaders, manners: { ...PATIENT, graceMs: 10 } });
  const reading = browse(site.source);
  for (const asked of [1, 3, 5]) {
    await until(() => site.asked.length === asked);
    expect((await site.poll()).kind).toBe('posts');
  }
  await until(() => site.asked.length === 7);
  site.time += 60_000;
  await site.poll();
  expect((await reading).kind).toBe('busy');
});

it("lets another process poll while a reader's request hangs", async () => {
  const site = await startSite({
    pages: hangForReaders,
    siteTurn: sharedTurn(),
    manners: { ...PATIENT, graceMs: 10 },
  });
  void browse(site.newSource());
  await until(() => site.asked.length === 1);
  expect((await site.poll()).kind).toBe('posts');
});

it('turns readers away when too many wait or they have waited too long, but never a poll', async () => {
  const site = await startSite({ pages: hang, manners: { ...PATIENT, maxWaitingReaders: 2 } });
  const outcomes = [site.poll(), browse(site.source, 1), browse(site.source, 2), site.poll(2)];
  expect((await browse(site.source, 3)).kind).toBe('busy');
  await until(() => site.asked.length === 1);
  site.time += 60_000;
  site.pages = sendList;
  sendList(site.asked[0], site.asked[0].response);
  expect((await Promise.all(outcomes)).map(({ kind }) => kind)).toEqual(['posts', 'busy', 'busy', 'posts']);
});

it('asks nothing and blames no board when it cannot get its turn', async () => {
  const siteTurn = vi.fn(sharedTurn()).mockRejectedValueOnce(new Error('The database is down'));
  const site = await startSite({ siteTurn });
  expect((await site.poll()).kind).toBe('busy');
  expect(site.robotsAsked).toEqual([]);
  expect((await site.poll()).kind).toBe('posts');
});

it('holds a budget of two requests a second across processes', async () => {
  vi.useFakeTimers({ now: 0 });
  const manners = mannersFor(30, undefined);
  const turn = sharedTurn();
  const starts = [];
  for (let process = 0; process < 3; process++) {
    const pace = new Pace(manners.gapMs);
    const queue = new SiteQueue({ manners, pace, inTurn: (work) => turn('site', work), now: Date.now });
    for (const purpose of ['polling', 'browsing']) {
      void queue.run(purpose, async () => {
        await pace.spend();
        starts.push(Date.now());
        return { kind: 'end' };
      });
    }
  }
  await vi.runAllTimersAsync();
  expect(starts).toEqual([0, 500, 1000, 1500, 2000, 2500]);
});
