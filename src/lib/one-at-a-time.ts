export type TakeTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** A queue: each piece of work starts when the one before it has ended, however it ended. */
export function oneAtATime(): TakeTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = last.then(work, work);
    last = turn;
    return turn;
  };
}
