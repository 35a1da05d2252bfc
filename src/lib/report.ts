/** Notes a failure that the app carries on from. It goes to the device's log and nowhere else. */
export function report(what: string, error: unknown): void {
  console.warn(`${what}: ${error instanceof Error ? error.message : String(error)}`);
}

/** For `promise.catch`. */
export function reportAs(what: string): (error: unknown) => void {
  return (error) => report(what, error);
}
