import { expect, it, vi } from 'vitest';

import { batched } from '../batched';

it('answers each caller from as few runs as the size allows', async () => {
  const run = vi.fn((numbers: number[]) => Promise.resolve(numbers.map((number) => number * 2)));
  const double = batched(3, run);
  expect(await Promise.all([1, 2, 3, 4].map(double))).toEqual([2, 4, 6, 8]);
  expect(run.mock.calls).toEqual([[[1, 2, 3]], [[4]]]);
});

it('fails only the callers of the run that failed', async () => {
  const echo = batched(1, (words: string[]) =>
    words.includes('bad') ? Promise.reject(new Error('refused')) : Promise.resolve(words),
  );
  const results = await Promise.allSettled(['bad', 'good'].map(echo));
  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'good' }]);
});
