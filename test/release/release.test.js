import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_ENV } from '../../dev/run/expo.js';

const scratch = mkdtempSync(path.join(tmpdir(), 'porchglow-'));
const env = {
  ...process.env,
  ...EXPO_ENV,
  NODE_ENV: 'production',
  EXPO_NO_DOTENV: '1',
  GCLOUD_PROJECT: 'demo-release',
  METADATA_SERVER_DETECTION: 'none',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
};

const run = (command, args, cwd) =>
  execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
const readJson = (file) => JSON.parse(readFileSync(file));

afterAll(() => rmSync(scratch, { recursive: true }));

test.each(['android', 'ios'])(
  'the %s bundle is at most 5 MB, and holds nothing from dev/ or test/',
  (platform) => {
    const output = path.join('.build', platform);
    run('expo', ['export', '--platform', platform, '--source-maps', '--output-dir', output]);
    const bundle = path.join(
      output,
      readJson(path.join(output, 'metadata.json')).fileMetadata[platform].bundle,
    );
    const { sources } = readJson(`${bundle}.map`);

    expect(bundle).toMatch(/\.hbc$/);
    expect(statSync(bundle).size).toBeLessThanOrEqual(5_000_000);
    expect(sources).toContain('/api/phone/googleMap.js');
    expect(
      sources.filter((source) => /^\/(dev|test)\/|leaflet|react-native-web/.test(source)),
    ).toEqual([]);
  },
);

test('the app asks only for the permissions that it uses, each in its own words', () => {
  const { ios, android } = JSON.parse(run('expo', ['config', '--type', 'introspect', '--json']))
    ._internal.modResults;
  const { manifest } = android.manifest;

  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual(['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE']);

  const usages = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(usages)).toEqual({
    NSCalendarsUsageDescription: expect.stringContaining('events you choose'),
    NSCalendarsFullAccessUsageDescription: expect.stringContaining('events you choose'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('center the map'),
  });

  expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
  expect(JSON.stringify(manifest.application)).toMatch(
    /android-key.*"android:scheme":"porchglow"|"android:scheme":"porchglow".*android-key/,
  );
});

test('functions/ installs and loads by itself', () => {
  cpSync('functions', scratch, {
    recursive: true,
    filter: (file) => !file.includes('node_modules'),
  });
  run('npm', ['install', '--ignore-scripts'], scratch);
  const listExports = "import('./index.js').then((all) => console.log(Object.keys(all).join()))";
  expect(run('node', ['-e', listExports], scratch)).toMatch(/deleteAccount.*submitReport/);
});
