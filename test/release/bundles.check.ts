import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { runExpo } from '../../dev/tools/expo';
import { fromRoot } from '../../dev/tools/project';
import { FONT_FAMILIES } from '../../src/theme/typography';

const RELAY_URL = 'https://relay.example.com';
const HERMES_MAGIC = 'c61fbc03c103191f';
const FONTS = Object.values(FONT_FAMILIES).sort();

async function exportApp(platform: string, settings: Record<string, string>) {
  const folder = fromRoot('.cache/release', platform);
  await runExpo(
    ['export', '-p', platform, '--output-dir', folder, '--source-maps', '--dump-assetmap'],
    settings,
  );

  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  const read = (name: RegExp) =>
    readFileSync(
      join(
        folder,
        files.find((file) => name.test(file))!,
      ),
    );
  const { sources }: { sources: string[] } = JSON.parse(read(/index-.*\.map$/).toString());
  const assets: { name: string; type: string }[] = Object.values(JSON.parse(read(/^assetmap/).toString()));
  const ours = sources.filter((source) => !source.includes('node_modules/'));
  return {
    code: read(/index-.*\.(hbc|js)$/),
    ours,
    unshippable: ours.filter((source) => /^\/(dev|test|e2e|bench|relay)\/|\/__tests__\//.test(source)),
    fonts: assets.filter(({ type }) => /^(ttf|otf|woff2?)$/.test(type)).map(({ name }) => name),
  };
}

describe.each(['android', 'ios'])('the %s release', (platform) => {
  let bundle: Awaited<ReturnType<typeof exportApp>>;
  beforeAll(async () => {
    bundle = await exportApp(platform, { EXPO_PUBLIC_RELAY_URL: RELAY_URL });
  });

  it('is Hermes bytecode that names the relay', () => {
    expect(bundle.code.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    expect(bundle.code.includes(RELAY_URL)).toBe(true);
  });

  it('holds the real push wiring, and no stand-in, test or web code', () => {
    expect(bundle.ours).toContain('/src/lib/push/wiring.ts');
    expect(bundle.unshippable).toEqual([]);
    expect(bundle.ours.filter((source) => source.includes('.web.'))).toEqual([]);
  });

  it('holds only the icon font and the weights that the app uses', () => {
    expect(bundle.fonts.sort()).toEqual(['Ionicons', ...FONTS]);
  });

  it.each<[string, Record<string, string>, string]>([
    ['no relay', {}, 'needs an https relay address, but EXPO_PUBLIC_RELAY_URL is not set'],
    ['an http relay', { EXPO_PUBLIC_RELAY_URL: 'http://127.0.0.1:8787' }, 'needs an https relay address'],
    ['stand-ins', { EXPO_PUBLIC_RELAY_URL: RELAY_URL, EXPO_PUBLIC_STAND_INS: '1' }, 'cannot hold stand-ins'],
  ])('refuses to build with %s', async (_case, settings, reason) => {
    await expect(exportApp(platform, settings)).rejects.toThrow(reason);
  });
});

it('the web preview takes a loopback relay and the stand-in push channel', async () => {
  const relayUrl = 'http://127.0.0.1:8787';
  const bundle = await exportApp('web', { EXPO_PUBLIC_RELAY_URL: relayUrl, EXPO_PUBLIC_STAND_INS: '1' });

  expect(bundle.code.includes(relayUrl)).toBe(true);
  expect(bundle.unshippable).toContain('/dev/push/wiring.ts');
  expect(bundle.ours).not.toContain('/src/lib/push/wiring.ts');
});
