import { resolve } from 'node:path';

/** An absolute path, from one that is relative to the project's root. */
export function fromRoot(...parts: string[]): string {
  return resolve(__dirname, '../..', ...parts);
}
