export interface Stoppable {
  /** Resolves once the work under way has ended. */
  stop(): Promise<void>;
}

/** Runs `work` now, and again `pauseMs` after each run ends, so that runs never overlap. */
export function repeat(
  pauseMs: number,
  work: () => Promise<unknown>,
  onError: (error: unknown) => void,
): Stoppable {
  let stopped = false;
  let timer: NodeJS.Timeout | undefined;

  async function run(): Promise<void> {
    await work().catch(onError);
    if (!stopped) timer = setTimeout(() => (running = run()), pauseMs);
  }
  let running = run();

  return {
    stop() {
      stopped = true;
      clearTimeout(timer);
      return running;
    },
  };
}
