import { EventEmitter } from 'node:events';

import { makeTestAlert, type Alert } from '@kkachi/contract/alert';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import type { Notices } from '../../db/database';
import { createWaitingRoom } from '../waiting-room';

const ALERT = makeTestAlert('1');

function setUp() {
  const notices: Notices = new EventEmitter();
  const read = vi.fn<(deviceKey: number) => Promise<Alert[]>>().mockResolvedValue([]);
  return { notices, read, room: createWaitingRoom({ read, readWoken: read }, notices) };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('reads again only for the devices that a notice names', async () => {
  const { notices, read, room } = setUp();
  const [named, other] = [room.wait(1, 10_000), room.wait(2, 10_000)];
  read.mockResolvedValue([ALERT]);
  notices.emit('inbox', '7,1');
  await vi.advanceTimersByTimeAsync(10_000);
  expect([await named.alerts, await other.alerts]).toEqual([[ALERT], []]);
});

it('reads again for everyone when notices may have been missed', async () => {
  const { notices, read, room } = setUp();
  const { alerts } = room.wait(1, 10_000);
  read.mockResolvedValue([ALERT]);
  notices.emit('reconnected');
  expect(await alerts).toEqual([ALERT]);
});

it('does not take a slow database for an empty inbox', async () => {
  const { read, room } = setUp();
  read.mockReturnValue(new Promise((resolve) => setTimeout(() => resolve([ALERT]), 2000)));
  const { alerts } = room.wait(1, 1000);
  await vi.advanceTimersByTimeAsync(2000);
  expect(await alerts).toEqual([ALERT]);
});

it('keeps nothing of a caller who left or whose read failed', async () => {
  const { notices, read, room } = setUp();
  const left = room.wait(1, 10_000);
  left.leave();
  await left.alerts;
  read.mockRejectedValueOnce(new Error('database away'));
  await expect(room.wait(1, 10_000).alerts).rejects.toThrow('database away');

  read.mockClear();
  notices.emit('reconnected');
  expect(read).not.toHaveBeenCalled();
  expect(vi.getTimerCount()).toBe(0);
});
