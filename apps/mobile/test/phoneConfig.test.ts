import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const expo = join(__dirname, '../../../scripts/expo.mjs');
const config = JSON.parse(
  execFileSync('node', [expo, 'config', '--type', 'introspect', '--json']).toString(),
);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;
const [activity] = application.activity;

const XML_TYPES = ['application/xml', 'text/xml', 'application/vnd.recordare.musicxml+xml'];

describe('the generated Info.plist', () => {
  test('shows the documents folder in Files, under a Japanese name', () => {
    expect(infoPlist).toMatchObject({
      CFBundleDisplayName: '写譜パッド',
      CFBundleDevelopmentRegion: 'ja',
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    });
  });

  test.each(['musil', 'musicxml', 'mxl'])('declares a type for .%s and opens it', (extension) => {
    const type = [...infoPlist.UTExportedTypeDeclarations, ...infoPlist.UTImportedTypeDeclarations].find(
      ({ UTTypeTagSpecification: tags }) => tags['public.filename-extension'].includes(extension),
    );
    const opened = infoPlist.CFBundleDocumentTypes.flatMap(({ LSItemContentTypes }) => LSItemContentTypes);
    expect(opened).toContain(type.UTTypeIdentifier);
  });

  test('asks for no permission, background mode or entitlement', () => {
    expect(Object.keys(infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([]);
    expect(entitlements).toEqual({});
  });

  test('rotates, on tablets too', () => {
    expect(config.ios.supportsTablet).toBe(true);
    expect(infoPlist.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
  });
});

describe('the generated projects', () => {
  const root = mkdtempSync(join(tmpdir(), 'shafu-projects-'));
  beforeAll(() => {
    for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets']) {
      cpSync(join(__dirname, '..', name), join(root, name), { recursive: true });
    }
    symlinkSync(join(__dirname, '../../../node_modules'), join(root, 'node_modules'));
    execFileSync('node', [expo, 'prebuild', root, '--no-install'], { stdio: 'pipe' });
  });
  afterAll(() => rmSync(root, { recursive: true }));

  test('Android drops an intent that comes back from Recents or a restore, before any library reads it', () => {
    const activity = readFileSync(
      join(root, 'android/app/src/main/java/app/shafupad/MainActivity.kt'),
      'utf8',
    );
    expect(activity).toMatch(
      /LAUNCHED_FROM_HISTORY.*\s+if .*savedInstanceState != null\) intent = [^}]*super\.onCreate/,
    );
  });

  test('iOS starts from a scene, as Xcode 27 requires, and takes the right to read a file opened in place', () => {
    const generated = (name) => readFileSync(join(root, 'ios/app', name), 'utf8');

    expect(generated('Info.plist')).toContain('EXExpoAppSceneDelegate');
    expect(generated('AppDelegate.swift')).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(generated('AppDelegate.swift')).toMatch(
      /url\.startAccessingSecurityScopedResource\(\)\s+return super\.application\(app, open: url/,
    );
  });
});

describe('the generated Android manifest', () => {
  const permissions = manifest['uses-permission'].map(({ $ }) => $);
  const named = (list) =>
    list.map((entry) => entry['android:name'].replace('android.permission.', '')).sort();

  test.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])('takes scores, and never text, by %s', (action) => {
    const types = activity['intent-filter']
      .filter((filter) => filter.action[0].$['android:name'] === `android.intent.action.${action}`)
      .flatMap((filter) => filter.data.flatMap(({ $ }) => $['android:mimeType'] ?? []));
    expect(types.sort()).toEqual(
      ['application/octet-stream', 'application/vnd.recordare.musicxml', ...XML_TYPES].sort(),
    );
  });

  test('keeps two permissions besides the internet, and removes those that libraries add', () => {
    const kept = permissions.filter((entry) => entry['tools:node'] !== 'remove');
    expect(named(kept)).toEqual(['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
    expect(named(permissions)).toEqual(
      expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW']),
    );
  });

  test('loses the internet in a release build', () => {
    const root = mkdtempSync(join(tmpdir(), 'shafu-android-'));
    const script = `require('./plugins/withOfflineRelease')({}).mods.android.dangerous({ modRequest: { platformProjectRoot: process.argv[1] } })`;
    execFileSync('node', ['-e', script, root], { cwd: join(__dirname, '..') });
    const release = readFileSync(join(root, 'app/src/release/AndroidManifest.xml'), 'utf8');
    rmSync(root, { recursive: true });
    expect(config.plugins).toContain('./plugins/withOfflineRelease');
    expect(release).toContain('android:name="android.permission.INTERNET" tools:node="remove"');
  });

  test('has the system offer to keep the scores on uninstalling', () => {
    expect(application.$['android:hasFragileUserData']).toBe('true');
  });

  test('has no cloud backup and no service, and rotates', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.service ?? []).toEqual([]);
    expect(activity.$['android:screenOrientation']).toBe('unspecified');
  });
});

test('every picture that the configuration names exists', () => {
  const pictures = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g);
  expect(pictures.length).toBeGreaterThan(3);
  expect(pictures.filter((path) => !existsSync(join(__dirname, '..', path)))).toEqual([]);
});
