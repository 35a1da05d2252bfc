import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

const PACKAGE = '@adguard/dnr-rulesets@3.3.20260320140136';
/** Base, Mobile and List-KR. */
const RULESETS = [2, 11, 227].map(
  (id) => `package/dist/filters/declarative/ruleset_${id}/ruleset_${id}.json`,
);
const CACHE = resolve('.cache');
const LISTS = join(CACHE, 'public-ad-lists.txt');

/** The package cannot be installed, as one of its dependencies is missing, so it is only unpacked. */
function download(): void {
  mkdirSync(CACHE, { recursive: true });
  const cwd = mkdtempSync(join(CACHE, 'public-ad-lists-'));
  try {
    const archive = execFileSync('npm', ['pack', '--silent', '--pack-destination', cwd, PACKAGE], {
      encoding: 'utf8',
    });
    execFileSync('tar', ['-xzf', archive.trim(), ...RULESETS], { cwd });
    const lists = RULESETS.map((file) => {
      const [first] = JSON.parse(readFileSync(join(cwd, file), 'utf8')) as [
        { metadata: { rawFilterList: string } },
      ];
      return first.metadata.rawFilterList;
    });
    writeFileSync(join(cwd, 'lists.txt'), lists.join('\n'));
    renameSync(join(cwd, 'lists.txt'), LISTS);
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

/** AdGuard's lists, which judge ours. Their licence keeps them out of the project, so they are fetched on first use. */
export function readPublicLists(): string {
  if (!existsSync(LISTS)) download();
  return readFileSync(LISTS, 'utf8');
}
