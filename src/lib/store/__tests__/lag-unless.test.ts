import { launchStore } from '@test/app/launch-store';

import { afterNextFrame } from '@/lib/after-next-frame';
import { dealOrderChosen } from '@/lib/feed/feeds-slice';

import { lagUnless } from '../lag-unless';

it.each([
  { isUrgent: true, atOnce: 2, inAll: 2 },
  { isUrgent: false, atOnce: 0, inAll: 1 },
])(
  'tells of two changes $atOnce times at once and $inAll by the next frame',
  async ({ isUrgent, atOnce, inAll }) => {
    const store = lagUnless(() => isUrgent, await launchStore());
    const listener = jest.fn();
    const unsubscribe = store.subscribe(listener);

    store.dispatch(dealOrderChosen('newest'));
    store.dispatch(dealOrderChosen('hottest'));
    expect(store.getState().feeds.dealOrder).toBe('hottest');
    expect(listener).toHaveBeenCalledTimes(atOnce);

    await afterNextFrame();
    expect(listener).toHaveBeenCalledTimes(inAll);
    unsubscribe();
  },
);
