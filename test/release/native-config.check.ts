import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { beforeAll, describe, expect, it } from 'vitest';

import { runExpo } from '../../dev/tools/expo';
import { fromRoot } from '../../dev/tools/project';
import lockFile from '../../package-lock.json';

const PROJECTS = fromRoot('.cache/release/projects');

let android: AndroidManifest['manifest'];
let ios: { infoPlist: InfoPlist; entitlements: object };

const generated = (path: string) => readFileSync(join(PROJECTS, path), 'utf8');

beforeAll(async () => {
  const { modResults } = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']))._internal;
  android = modResults.android.manifest.manifest;
  ios = modResults.ios;

  // Introspection skips every step that writes a file, so the native projects are generated too.
  rmSync(PROJECTS, { recursive: true, force: true });
  for (const path of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    cpSync(fromRoot(path), join(PROJECTS, path), { recursive: true });
  }
  await runExpo(['prebuild', PROJECTS, '--no-install']);
});

/** Gradle merges each library's manifest into ours. */
function permissionsOfLibraries() {
  return Object.keys(lockFile.packages)
    .map((folder) => fromRoot(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="(.+?)"/g)])
    .map((match) => match[1]!);
}

describe('on Android', () => {
  it('the app and its packages ask only for the permissions that it uses', () => {
    const declared = android['uses-permission']!.map(({ $ }) => $);
    const asked = new Set([...declared.map((one) => one['android:name']), ...permissionsOfLibraries()]);
    for (const one of declared) if (one['tools:node'] === 'remove') asked.delete(one['android:name']);

    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('only a development build may use cleartext', () => {
    expect(android.application![0]!.$['android:usesCleartextTraffic']).toBe('false');
    expect(generated('android/app/src/debug/AndroidManifest.xml')).toMatch(
      /usesCleartextTraffic="true".*tools:replace="android:usesCleartextTraffic"/,
    );
  });

  it('neither a backup nor a transfer to a new phone carries the identity', () => {
    expect(android.application![0]!.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = generated('android/app/src/main/res/xml/data_extraction_rules.xml');
    for (const way of ['cloud-backup', 'device-transfer']) {
      const section = rules.split(way)[1];
      expect(section).toContain('<exclude domain="sharedpref" path="." />');
      expect(section).toContain('<exclude domain="database" path="." />');
    }
  });

  it('the app has its Korean name', () => {
    expect(generated('android/app/src/main/res/values-b+ko/strings.xml')).toContain('까치');
  });
});

describe('on iOS', () => {
  it('the app asks only for photos, and says why in both languages', () => {
    const { NSLocalNetworkUsageDescription: development, ...release } = ios.infoPlist;
    // A build phase of the development client removes this one from a release, if it is left as it came.
    expect(development).toContain('Expo Dev Launcher');

    const reasons = Object.keys(release).filter((key) => key.endsWith('UsageDescription'));
    expect(reasons.sort()).toEqual(['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription']);
    for (const key of reasons) {
      expect(generated('ios/Kkachi/Supporting/en.lproj/InfoPlist.strings')).toContain(`"${release[key]}"`);
      expect(generated('ios/Kkachi/Supporting/ko.lproj/InfoPlist.strings')).toMatch(
        new RegExp(`${key}.*[가-힣]`),
      );
    }
  });

  it('cleartext is refused beyond the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('background checks are declared, and Apple’s push service is not', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
    expect(ios.entitlements).toEqual({});
    expect(generated('ios/Kkachi/Kkachi.entitlements')).not.toContain('aps-environment');
  });

  it('the app follows the system’s dark mode', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});
