import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { ROOT } from '../scripts/lib/shell.js';

const cwd = path.join(ROOT, 'apps/mobile');
const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  GOOGLE_SERVICES_FILE: '/keys/google-services.json',
};
const command = ['expo', 'config', '--type', 'introspect', '--json'];
const config = JSON.parse((await promisify(execFile)('npx', command, { cwd, env })).stdout);
const { ios, android } = config._internal.modResults;

test('iOS starts through the scene life cycle', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
});

test('iOS explains the camera, photos and location in both languages, and asks for nothing else', async () => {
  const korean = JSON.parse(await readFile(path.join(cwd, config.locales.ko), 'utf8')).ios;
  const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(reasons.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of reasons) {
    expect(ios.infoPlist[key]).not.toContain('PRODUCT_NAME');
    expect(korean[key]).toMatch(/[가-힣]/);
  }
});

test("Android takes Firebase's file from a setting", () => {
  expect(config.android.googleServicesFile).toBe(env.GOOGLE_SERVICES_FILE);
});

test('Android keeps the camera, and asks for no overlay, microphone or motion', () => {
  const entries: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const named = (removed: boolean) =>
    entries
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name']!.replace('android.permission.', ''))
      .sort();

  // The libraries' own manifests add the camera and notifications, unless they are removed here.
  expect(named(true)).toEqual(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
  expect(named(false)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
