/** Fails if a production bundle contains development code or is too large, or if the native permissions changed. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUILD_DIRECTORY = 'dist/native';
const SOURCE_MAP_DIRECTORY = 'dist/source-maps';
const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_MEGABYTES = 6.5;
const MAX_TOTAL_MEGABYTES = 9;

/** Those of the app's manifest. Libraries add their own when Gradle merges the manifests; see docs/releasing.md. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'READ_CALENDAR',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WRITE_CALENDAR',
];
const EXPECTED_IOS_PERMISSIONS = ['NSCalendarsFullAccessUsageDescription', 'NSCalendarsUsageDescription'];

type ExportMetadata = {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
};

type IntrospectedConfig = {
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
      android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
    };
  };
};

function readJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, 'utf8')) as T;
}

function getMegabytes(relativePath: string): number {
  return statSync(path.join(BUILD_DIRECTORY, relativePath)).size / 1e6;
}

function checkSizes(): void {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(BUILD_DIRECTORY, 'metadata.json'));
  for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    const bytecodeSize = getMegabytes(bundle);
    const totalSize = assets.reduce((sum, asset) => sum + getMegabytes(asset.path), bytecodeSize);
    console.log(
      `${platform}: ${bytecodeSize.toFixed(2)} MB of bytecode, ${totalSize.toFixed(2)} MB with assets`,
    );
    assert(
      bytecodeSize <= MAX_BYTECODE_MEGABYTES,
      `The ${platform} bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB`,
    );
    assert(totalSize <= MAX_TOTAL_MEGABYTES, `The ${platform} build exceeds ${MAX_TOTAL_MEGABYTES} MB`);
  }
}

function checkBundledSources(): void {
  for (const platform of PLATFORMS) {
    const { sources } = readJson<{ sources: string[] }>(path.join(SOURCE_MAP_DIRECTORY, `${platform}.map`));
    assert(sources.includes('/src/App.tsx'), `The ${platform} source map does not list /src/App.tsx`);
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|e2e|benchmarks)\/|^\/src\/.*\.test\./.test(source)),
      [],
      `The ${platform} bundle contains development code`,
    );
  }
}

function checkPermissions(): void {
  const config = JSON.parse(
    execSync('npx expo config --type introspect --json', { encoding: 'utf8' }),
  ) as IntrospectedConfig;
  const { ios, android } = config._internal.modResults;
  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']?.replace('android.permission.', ''));
  const iosPermissions = [
    ...Object.keys(ios.infoPlist).filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key)),
    ...Object.keys(ios.entitlements),
  ];
  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(iosPermissions.sort(), EXPECTED_IOS_PERMISSIONS);
}

checkSizes();
checkBundledSources();
checkPermissions();
console.log('The bundles hold no development code, and the permissions are the expected ones.');
