import pg from 'pg';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

interface LoggedError {
  type: string;
  message: string;
  code?: string;
  frames?: string[];
}

// SQLSTATE class 22: PostgreSQL quotes the offending value in its message.
const DATA_EXCEPTION = '22';

export function rootCause(error: unknown): Error & { code?: string } {
  if (!(error instanceof Error)) return new Error(String(error));
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return cause instanceof Error ? rootCause(cause) : error;
}

/** Drizzle's errors list a query's parameters, device ids among them, so only their cause is logged. */
function describeError(error: unknown): LoggedError {
  const cause = rootCause(error);
  const quotesData = cause instanceof pg.DatabaseError && cause.code?.startsWith(DATA_EXCEPTION);
  return {
    type: cause.constructor.name,
    message: quotesData ? 'The database refused a value' : cause.message,
    code: cause.code,
    frames: cause.stack?.replace(cause.message, '').match(/(?<=^ {4}at ).+/gm) ?? undefined,
  };
}

/** JSON lines. Pass errors under the key `error`, which keeps personal data out of them. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { error: describeError },
    },
    destination,
  );
}
