import { createLogger } from '../relay/src/logger';
import { readSettings } from '../relay/src/settings';
import type { ListedPost } from '../relay/src/sites/listed-post';
import { startRelay, type Relay } from '../relay/src/start-relay';
import { TestDevice } from './relay-client';
import { DEAL_BOARD_ID, ScriptedSource } from './scripted-source';

export interface TestRelay extends Relay {
  source: ScriptedSource;
  logLines: string[];
  /** Makes these posts page 1 of their board, and waits until the relay has stored them. */
  poll(...posts: ListedPost[]): Promise<void>;
  newDevice(): Promise<TestDevice>;
}

/** The real relay in this process, polling a scripted source quickly. */
export async function startTestRelay(
  env: Record<string, string>,
  { source = new ScriptedSource(), now = Date.now } = {},
): Promise<TestRelay> {
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const relay = await startRelay(readSettings({ PORT: '0', POLL_SECONDS: '0.05', ...env }), {
    source,
    logger,
    now,
  });
  return {
    ...relay,
    source,
    logLines,
    poll(...posts) {
      const boardId = posts[0]?.boardId ?? DEAL_BOARD_ID;
      source.show(boardId, posts);
      return source.stored(boardId);
    },
    newDevice: () => new TestDevice(relay.url).register(),
  };
}
