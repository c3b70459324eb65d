import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { version } from '../package.json';

type Element = { $: Record<string, string> };

function expo(cwd: string, ...args: string[]) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

describe('the introspected config', () => {
  const config = JSON.parse(expo('.', 'config', '--type', 'introspect', '--json'));
  const { infoPlist, entitlements } = config._internal.modResults.ios;
  const { manifest } = config._internal.modResults.android.manifest;
  const [application] = manifest.application;

  function permissions(mergeRule: 'remove' | undefined) {
    const declared: Element[] = manifest['uses-permission'];
    const names = declared.filter(({ $ }) => $['tools:node'] === mergeRule).map(({ $ }) => $['android:name']);
    return names.map((name) => name?.replace(/^android\.permission\./, '')).sort();
  }

  it('names the app', () => {
    expect(config).toMatchObject({
      name: 'Rollspur',
      scheme: 'rollspur',
      version,
      orientation: 'portrait',
      userInterfaceStyle: 'automatic',
      ios: { bundleIdentifier: 'app.rollspur' },
      android: { package: 'app.rollspur' },
    });
  });

  it('lets a locked iPhone record, speak and show a Live Activity', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'audio']));
    expect(infoPlist.NSSupportsLiveActivities).toBe(true);
  });

  it('has no push, microphone or motion access on an iPhone', () => {
    expect(entitlements).toEqual({ 'com.apple.security.application-groups': ['group.app.rollspur'] });
    expect(infoPlist.UIBackgroundModes).not.toContain('remote-notification');
    expect(Object.keys(infoPlist).join()).not.toMatch(/Microphone|Motion/);
  });

  it('explains each location request in both languages', () => {
    const texts = Object.entries(infoPlist).filter(([key]) => key.startsWith('NSLocation'));
    expect(texts).toHaveLength(2);
    for (const [key, text] of texts) {
      expect(config.locales.en.ios[key]).toBe(text);
      expect(config.locales.de.ios[key]).toMatch(/dein/);
    }
  });

  it('asks Android for what a ride needs, and strikes what libraries add', () => {
    expect(permissions(undefined)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
    expect(permissions('remove')).toEqual(
      expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE']),
    );
  });

  it('has no backup, playback service or Firebase start-up on Android', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    expect(application.service).toBeUndefined();
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
  });
});

// Introspection skips the plugins that write source files.
describe('the generated projects', () => {
  const project = mkdtempSync(join(tmpdir(), 'rollspur-prebuild-'));
  const read = (path: string) => readFileSync(join(project, path), 'utf8');

  beforeAll(() => {
    for (const path of ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/constants']) {
      cpSync(path, join(project, path), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
    expo(project, 'prebuild', '--no-install');
  }, 180_000);

  afterAll(() => rmSync(project, { recursive: true }));

  it('keep the database folder out of iCloud', () => {
    expect(read('ios/Rollspur/AppDelegate.swift')).toMatch(/"SQLite".*isExcludedFromBackup = true.*startReactNative/s);
  });

  it("keep the app's files out of Android's cloud backup", () => {
    const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
    expect(rules).toMatch(/<cloud-backup>.*exclude domain="file".*exclude domain="database".*<\/cloud-backup>/s);
  });
});
