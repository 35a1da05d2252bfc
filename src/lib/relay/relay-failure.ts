import { errorReplySchema, type ErrorCode } from '@kkachi/contract/errors';
import { isAxiosError } from 'axios';

/** The relay's own codes, `unreachable` for no answer, and `bad_reply` for an answer that is not the relay's. */
export type FailureCode = ErrorCode | 'unreachable' | 'bad_reply';

export class RelayFailure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
  ) {
    super(message);
    this.name = 'RelayFailure';
  }
}

export function toRelayFailure(error: unknown): RelayFailure {
  if (error instanceof RelayFailure) return error;
  // Phones disagree on the code for a timeout, so any lack of a response counts alike.
  if (!isAxiosError(error) || !error.response)
    return new RelayFailure('unreachable', 'The relay did not answer');

  // A proxy or a Wi-Fi sign-in page can answer 403 too, and must not pass for the relay.
  const reply = errorReplySchema.safeParse(error.response.data);
  return reply.success
    ? new RelayFailure(reply.data.error.code as ErrorCode, reply.data.error.message)
    : new RelayFailure('bad_reply', `Status ${error.response.status} from something other than the relay`);
}
