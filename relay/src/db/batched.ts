interface Call<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * Gathers the calls made while one query runs into the next query, so that ten thousand devices cost a
 * handful of round trips. A call never joins a query that has begun, which could answer with older data.
 */
export function batched<Input, Output>(
  maxSize: number,
  run: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const queue: Call<Input, Output>[] = [];
  let running = false;

  async function runNext(): Promise<void> {
    const calls = queue.splice(0, maxSize);
    try {
      const outputs = await run(calls.map(({ input }) => input));
      // After the next query has left, so that the database works while these callers do.
      setImmediate(() => calls.forEach(({ resolve }, index) => resolve(outputs[index] as Output)));
    } catch (error) {
      for (const { reject } of calls) reject(error);
    }
    running = queue.length > 0;
    if (running) void runNext();
  }

  return (input) =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      if (!running) setImmediate(() => void runNext());
      running = true;
    });
}
