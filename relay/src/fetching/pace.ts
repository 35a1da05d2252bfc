/** A site's request budget: requests start at least a gap apart. It has one user at a time. */
export class Pace {
  /** Settles when the next request may start. */
  rested: Promise<void> = Promise.resolve();

  constructor(private readonly gapMs: number) {}

  async spend(): Promise<void> {
    await this.rested;
    this.rested = new Promise((resolve) => setTimeout(resolve, this.gapMs));
  }
}
