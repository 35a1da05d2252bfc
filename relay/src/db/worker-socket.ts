import { Duplex } from 'node:stream';
import { MessageChannel, type MessagePort, type Worker } from 'node:worker_threads';

/** What node-postgres takes for a socket, so that one driver and one dialect serve both databases. */
export class WorkerSocket extends Duplex {
  readonly #port: MessagePort;

  constructor(worker: Worker) {
    super();
    const { port1, port2 } = new MessageChannel();
    worker.postMessage(port2, [port2]);
    port1.on('message', (bytes: Uint8Array) => this.push(bytes));
    port1.on('close', () => this.destroy());
    this.#port = port1;
  }

  connect(): void {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay(): this {
    return this;
  }

  ref(): void {
    this.#port.ref();
  }

  override _read(): void {
    // Replies are pushed as they come.
  }

  override _writev(writes: { chunk: Buffer }[], done: () => void): void {
    this.#port.postMessage(Buffer.concat(writes.map(({ chunk }) => chunk)));
    done();
  }

  override _final(): void {
    this.destroy();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void): void {
    this.#port.close();
    done(error);
  }
}
