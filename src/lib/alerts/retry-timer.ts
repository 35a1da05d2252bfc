export interface RetryTimer {
  /** Each wait is twice the one before, up to a limit. */
  schedule: () => void;
  cancel: () => void;
  /** After a success, the next wait is the shortest again. */
  reset: () => void;
}

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

export function createRetryTimer(retry: () => void): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let waitMs = FIRST_WAIT_MS;

  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function fire(): void {
    cancel();
    retry();
  }

  return {
    schedule: () => {
      if (timer !== undefined) return;
      // Spread out, so that a relay that restarts is not met by every phone at once.
      timer = setTimeout(fire, waitMs * (1 - Math.random() / 2));
      waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS);
    },
    cancel,
    reset: () => {
      waitMs = FIRST_WAIT_MS;
    },
  };
}
