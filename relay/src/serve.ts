import { createLogger } from './logger';
import type { Settings } from './settings';
import { startRelay } from './start-relay';

const STOP_DEADLINE_MS = 20_000;

/** Runs the relay until the process is told to stop. */
export async function serve(settings: Settings): Promise<void> {
  const logger = createLogger(settings.logLevel);
  function giveUp(error: unknown): never {
    logger.fatal({ error }, 'relay failed');
    process.exit(1);
  }
  // Node's own report would print the error whole, with whatever a failed query was given.
  process.on('uncaughtException', giveUp);

  // The listeners stay, because Ctrl-C under npm arrives twice.
  const told = new Promise<string>((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const relay = await startRelay(settings, { logger });

  logger.info({ signal: await told }, 'relay stopping');
  setTimeout(() => giveUp(new Error('Stopping took too long')), STOP_DEADLINE_MS).unref();
  await relay.stop();
  logger.info('relay stopped');
}
