import type { Alert } from '@kkachi/contract/alert';
import type { CommunityRequest } from '@kkachi/contract/community-request';
import type { FeedItem } from '@kkachi/contract/feed';
import type { RelayRule } from '@kkachi/contract/rule';

import { listen } from '../tools/listen';
import { Disturbances, type Disturbance, type RelayCall } from './disturbances';
import { createMemoryApp, emitPost, type MemoryState } from './memory-app';
import { MemoryBoards, type Emission } from './memory-boards';

export interface DeviceSnapshot {
  id: string;
  pushToken: string | null;
  rules: RelayRule[];
  /** Those not yet acknowledged. */
  alerts: Alert[];
}

export interface MemoryRelay {
  url: string;
  /** Lists a post and matches it. The same `id`, or without one the same title, changes that post. */
  emit(emission: Emission): FeedItem;
  /** Appends older posts, titled "Post 1" onwards unless described. Only a later rule matches them. */
  fill(boardId: string, count: number, describe?: (index: number) => Emission): FeedItem[];
  setFailing(boardId: string, failing?: boolean): void;
  /** Returns the function that ends it; stalled calls then go through. */
  disturb(disturbance: Disturbance): () => void;
  /** Loses what a database would hold. Posts stay, since the sites would still list them. */
  wipe(): void;
  /** Back to how it started. */
  reset(): void;
  devices(): DeviceSnapshot[];
  rules(): RelayRule[];
  requests(): CommunityRequest[];
  calls(): RelayCall[];
  close(): Promise<void>;
}

/** The relay's API with no sites and no database, for tests and for work on the app. */
export async function startMemoryRelay({ port = 0, host = '127.0.0.1' } = {}): Promise<MemoryRelay> {
  const boards = new MemoryBoards();
  const disturbances = new Disturbances();
  const state: MemoryState = { boards, devices: new Map(), requests: [], disturbances };

  const server = await listen(createMemoryApp(state).fetch, { port, host });

  function wipe(): void {
    // A held poll would otherwise wait out its time on an inbox that no longer exists.
    for (const device of state.devices.values()) device.wake();
    state.devices.clear();
    state.requests.length = 0;
  }

  function devices(): DeviceSnapshot[] {
    return [...state.devices].map(([id, { pushToken, rules, inbox }]) => ({
      id,
      pushToken,
      rules: [...rules.values()],
      alerts: [...inbox.values()],
    }));
  }

  return {
    ...server,
    emit: (emission) => emitPost(state, emission),
    fill: (boardId, count, describe) => boards.fill(boardId, count, describe),
    setFailing(boardId, failing = true) {
      if (failing) boards.failing.add(boardId);
      else boards.failing.delete(boardId);
    },
    disturb: (disturbance) => disturbances.start(disturbance),
    wipe,
    reset() {
      wipe();
      boards.clear();
      disturbances.clear();
    },
    devices,
    rules: () => devices().flatMap((device) => device.rules),
    requests: () => [...state.requests],
    calls: () => [...disturbances.calls],
  };
}
