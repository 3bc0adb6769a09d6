import { existsSync, readFileSync } from 'node:fs';

import { z } from 'zod';

import { expo as appConfig } from '@/app.json';
import { dependencies } from '@/package.json';

const EXPECTED_USAGE_KEYS = [
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
/** expo-dev-launcher adds this key, and a build phase that removes it from release builds. */
const DEBUG_ONLY_USAGE_KEY = 'NSLocalNetworkUsageDescription';
/** expo-task-manager's plugin always adds `fetch`. */
const EXPECTED_BACKGROUND_MODES = ['fetch', 'location', 'remote-notification'];
const EXPECTED_ENTITLEMENTS = [
  'aps-environment',
  'com.apple.developer.usernotifications.time-sensitive',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const elementsSchema = z.array(z.object({ $: z.record(z.string(), z.coerce.string()) }));
const iosSchema = z.object({
  infoPlist: z.looseObject({
    UIBackgroundModes: z.array(z.string()),
    NSAppTransportSecurity: z.object({ NSAllowsArbitraryLoads: z.boolean().optional() }),
  }),
  entitlements: z.record(z.string(), z.unknown()),
});
const manifestSchema = z.object({ 'uses-permission': elementsSchema, application: elementsSchema });
const introspectionSchema = z.object({
  _internal: z.object({
    modResults: z.object({
      ios: iosSchema,
      android: z.object({ manifest: z.object({ manifest: manifestSchema }) }),
    }),
  }),
});

function compareNames(subject: string, actual: string[], expected: string[]): string[] {
  return [
    ...actual
      .filter((name) => !expected.includes(name))
      .map((name) => `unexpected ${subject} ${name}`),
    ...expected
      .filter((name) => !actual.includes(name))
      .map((name) => `missing ${subject} ${name}`),
  ];
}

function findIosProblems({ infoPlist, entitlements }: z.infer<typeof iosSchema>): string[] {
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEBUG_ONLY_USAGE_KEY,
  );
  const purposeTexts = usageKeys.map((key) => String(infoPlist[key]));
  const problems = [
    ...compareNames('permission', usageKeys, EXPECTED_USAGE_KEYS),
    ...compareNames('background mode', infoPlist.UIBackgroundModes, EXPECTED_BACKGROUND_MODES),
    ...compareNames('entitlement', Object.keys(entitlements), EXPECTED_ENTITLEMENTS),
    // A plugin's default text has $(PRODUCT_NAME) in place of the name.
    ...purposeTexts
      .filter((text) => !text.includes(appConfig.name))
      .map((text) => `generic purpose text "${text}"`),
  ];
  if (new Set(purposeTexts).size < purposeTexts.length)
    problems.push('two permissions share a purpose text');
  if (infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads)
    problems.push('cleartext HTTP is allowed');
  return problems;
}

/** Introspection does not merge the libraries' own manifests, as Gradle does. */
function listLibraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .flatMap(([, name]) => name ?? []);
}

function findAndroidProblems(manifest: z.infer<typeof manifestSchema>): string[] {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    const name = attributes['android:name'] ?? '';
    if (attributes['tools:node'] === 'remove') permissions.delete(name);
    else permissions.add(name);
  }
  const problems = compareNames('permission', [...permissions], EXPECTED_ANDROID_PERMISSIONS);

  const application = manifest.application[0]?.$ ?? {};
  if (application['android:allowBackup'] !== 'false') problems.push('backups are allowed');
  if (application['android:usesCleartextTraffic'] === 'true')
    problems.push('cleartext HTTP is allowed');
  return problems;
}

/** Checks the Info.plist, entitlements and manifest in the output of `expo config --type=introspect`. */
export function findConfigProblems(introspectionJson: string): string[] {
  const { ios, android } = introspectionSchema.parse(JSON.parse(introspectionJson))._internal
    .modResults;
  return [
    ...findIosProblems(ios).map((problem) => `ios: ${problem}`),
    ...findAndroidProblems(android.manifest.manifest).map((problem) => `android: ${problem}`),
  ];
}
