import { resolve } from 'node:path';

import { ROOT } from './root.cjs';

/** An absolute path, from one that is relative to the project's root. */
export function fromRoot(...parts: string[]): string {
  return resolve(ROOT, ...parts);
}
