import { DEAL_BOARDS, findBoard } from '@kkachi/contract/catalogue';

import type { RelayLogEntry } from '../tools/relay-process';

export const NO_SITE_ANSWERS =
  'No site answers, so feeds stay empty and no alert can arrive. The relay keeps trying.\n' +
  'Check your connection, or run `npm run demo` to try Kkachi on stand-in sites.';

const ROUTINE_FIELDS = new Set(['level', 'time', 'pid', 'hostname', 'msg']);

function describe(entry: RelayLogEntry): string {
  const details = Object.entries(entry)
    .filter(([field]) => !ROUTINE_FIELDS.has(field))
    .map(([field, value]) => `${field}=${JSON.stringify(value)}`);
  return ['[relay]', entry.msg, ...details].join(' ');
}

/** Prints the relay's log for a person, and says once when every site that it polls has failed. */
export function watchSites(print: (text: string) => void): (entry: RelayLogEntry) => void {
  const notFailed = new Set(DEAL_BOARDS.map((board) => board.siteId));
  return (entry) => {
    print(describe(entry));
    const failing = entry.msg === 'board failing' && findBoard(String(entry.board));
    if (failing && notFailed.delete(failing.siteId) && notFailed.size === 0) print(`\n${NO_SITE_ANSWERS}\n`);
  };
}
