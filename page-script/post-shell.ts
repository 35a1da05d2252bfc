// npm run -s post-shell -- <url> [--scale N] [--dark] [--no-block]
import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { buildPageScriptIfStale } from './build.cjs';
import type { PageOptions } from './page-options';

const USAGE = 'Usage: npm run -s post-shell -- <url> [--scale N] [--dark] [--no-block]';
const SCALE_ERROR = '--scale takes a number from 0.5 to 3.';

const argumentsSchema = z.object({
  positionals: z.tuple(
    [z.url({ protocol: /^https?$/, error: 'The address must begin with https:// or http://.' })],
    'Give one address.',
  ),
  scale: z.coerce.number(SCALE_ERROR).min(0.5, SCALE_ERROR).max(3, SCALE_ERROR),
});

function readOptions(): PageOptions {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      scale: { type: 'string', default: '1' },
      dark: { type: 'boolean', default: false },
      'no-block': { type: 'boolean', default: false },
    },
  });
  const { data, error } = argumentsSchema.safeParse({ positionals, scale: values.scale });
  if (!data) throw new TypeError(error.issues[0]?.message);
  return {
    url: data.positionals[0],
    nonce: randomUUID(),
    scale: data.scale,
    dark: values.dark,
    block: !values['no-block'],
  };
}

async function main(): Promise<void> {
  const options = readOptions();
  buildPageScriptIfStale();
  // Imported only now, because it needs what the build has just written.
  const { makeShellHtml } = await import('./shell');
  process.stdout.write(makeShellHtml(options));
}

main().catch((error: unknown) => {
  console.error(error instanceof TypeError ? `${error.message}\n${USAGE}` : error);
  process.exitCode = 1;
});
