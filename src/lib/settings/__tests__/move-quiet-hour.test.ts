import { moveQuietHour } from '../move-quiet-hour';

it('moves an edge around the clock in both directions', () => {
  expect(moveQuietHour({ enabled: true, fromHour: 23, toHour: 7 }, 'fromHour', 1).fromHour).toBe(0);
  expect(moveQuietHour({ enabled: true, fromHour: 20, toHour: 0 }, 'toHour', -1).toHour).toBe(23);
});

it('never lets the two edges meet', () => {
  expect(moveQuietHour({ enabled: true, fromHour: 6, toHour: 7 }, 'fromHour', 1).fromHour).toBe(8);
});
