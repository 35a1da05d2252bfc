import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file lies one folder below the package's root, as source and inside the bundle alike.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../drizzle', import.meta.url));
export const WORKER_FILE = new URL(`./db/embedded-worker${extname(import.meta.url)}`, import.meta.url);
