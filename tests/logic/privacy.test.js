import { execSync } from 'node:child_process';

/** The native projects as Expo would generate them, which needs no SDK. */
function introspect(debugBuild) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APP_DEBUG_BUILD: debugBuild };
  return JSON.parse(execSync('npx --no -- expo config --type introspect --json', { env }))._internal.modResults;
}

function permissions({ android }, { removed }) {
  const entries = android.manifest.manifest['uses-permission'].filter(
    ({ $ }) => ($['tools:node'] === 'remove') === removed,
  );
  return entries.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort();
}

test('a release build asks for no network, microphone, storage or overlay, and is not backed up', () => {
  const release = introspect('');
  expect(permissions(release, { removed: false })).toEqual(['MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
  // Removing them also strips them from the manifests of libraries.
  expect(permissions(release, { removed: true })).toEqual(
    expect.arrayContaining([
      'INTERNET',
      'RECORD_AUDIO',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ]),
  );
  expect(release.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(release.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '12',
  });
  expect(Object.keys(release.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(release.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('a debug build may reach its development server', () => {
  expect(permissions(introspect('1'), { removed: false })).toContain('INTERNET');
});
