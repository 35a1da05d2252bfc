import { expect, it } from 'vitest';

import { DEALS, listing, makeWorld, pass, post, read } from './feed-world';

/** Posts that the list dates to this very moment, as it does those that show only today's date. */
function seenNow(timePrecision, ...numbers) {
  const postedAt = new Date().toISOString();
  return { ...listing(), posts: numbers.map((number) => post(number, { postedAt, timePrecision })) };
}

async function agesInHours(feeds, page) {
  const { items } = await read(feeds.page(DEALS, page));
  return items.map(({ postedAt }) => (Date.now() - Date.parse(postedAt)) / 3_600_000);
}

it('ages a post that shows only a date from its first sight, on whichever page it is now', async () => {
  const { feeds } = makeWorld();
  await feeds.accept(DEALS, 1, seenNow('day', 2, 1));
  await pass(3 * 3600);
  await feeds.accept(DEALS, 1, seenNow('day', 3, 2));
  await feeds.accept(DEALS, 2, seenNow('day', 1));
  expect([await agesInHours(feeds, 1), await agesInHours(feeds, 2)]).toEqual([[0, 3], [3]]);
});

it('remembers that first sight through a restart', async () => {
  const { feeds, startProcess } = makeWorld();
  await feeds.accept(DEALS, 1, seenNow('day', 1));
  await pass(3 * 3600);
  const restarted = startProcess();
  await restarted.accept(DEALS, 1, seenNow('day', 1));
  expect(await agesInHours(restarted, 1)).toEqual([3]);
});

it.each([
  ['minute', 'day', 3],
  ['minute', 'hour', 3],
  ['day', 'exact', 0],
])('takes the finer of a time to the %s and a later one to the %s', async (first, later, age) => {
  const { feeds } = makeWorld();
  await feeds.accept(DEALS, 1, seenNow(first, 1));
  await pass(3 * 3600);
  await feeds.accept(DEALS, 1, seenNow(later, 1));
  expect(await agesInHours(feeds, 1)).toEqual([age]);
});
