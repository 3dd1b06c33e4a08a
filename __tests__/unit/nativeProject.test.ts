import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import app from '@/app.json';
import manifest from '@/package.json';

const project = mkdtempSync(join(tmpdir(), 'native-project-'));
const read = (path) => readFileSync(resolve(project, path), 'utf8');
const node = (...args) => execFileSync(process.execPath, args, { encoding: 'utf8', stdio: 'pipe' });
const autolinked = (command, platform) =>
  JSON.parse(node('node_modules/expo/bin/autolinking', command, '--platform', platform, '--json'));

const IOS = 'ios/AlcoholIntakeEstimator';

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(name, join(project, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  node('scripts/expo.mjs', 'prebuild', project, '--no-install');
});
afterAll(() => rmSync(project, { recursive: true }));

describe('Android', () => {
  test('a release asks for no permission, whichever library declares one', () => {
    const libraries = [
      ...autolinked('resolve', 'android').modules.flatMap(({ projects }) => projects),
      ...Object.values(autolinked('react-native-config', 'android').dependencies).map(
        ({ platforms }) => platforms.android,
      ),
    ];
    const manifests = [
      ...libraries
        .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
        .filter(existsSync),
      'android/app/src/main/AndroidManifest.xml',
      'android/app/src/release/AndroidManifest.xml',
    ];
    const tags = manifests.flatMap((path) => read(path).match(/<uses-permission[^>]*>/g) ?? []);
    const names = (list) => new Set(list.map((tag) => /name="([^"]+)"/.exec(tag)[1]));

    expect(names(tags)).toContain('android.permission.INTERNET');
    expect(names(tags.filter((tag) => tag.includes('tools:node="remove"')))).toEqual(names(tags));
  });

  test('backup and device-to-device transfer are off', () => {
    const main = read('android/app/src/main/AndroidManifest.xml');
    expect(main).toContain('android:allowBackup="false"');
    expect(main).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
    for (const section of ['cloud-backup', 'device-transfer']) {
      expect(rules.split(section)[1]).toContain('<exclude domain="file" path="."/>');
    }
    expect(rules).not.toContain('<include');
  });
});

describe('iOS', () => {
  test('the app has the scene life cycle, without which iOS 27 does not launch it', () => {
    expect(read(`${IOS}/Info.plist`)).toMatch(
      /UIApplicationSceneManifest.*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/s,
    );
    const delegate = read(`${IOS}/AppDelegate.swift`);
    expect(delegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('startReactNative');
  });

  test('under scenes, launch still reaches the backup exclusion', () => {
    const launch = 'application(application, didFinishLaunchingWithOptions: launchOptions)';
    expect(read(`${IOS}/AppDelegate.swift`)).toContain(`return super.${launch}`);
    expect(read('node_modules/expo/ios/AppDelegates/ExpoAppDelegate.swift')).toContain(
      `ExpoAppDelegateSubscriberManager.${launch}`,
    );
  });

  test('Info.plist has no usage descriptions and shares no files', () => {
    expect(read(`${IOS}/Info.plist`)).not.toMatch(/UsageDescription|UIFileSharingEnabled/);
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    const privacy = read(`${IOS}/PrivacyInfo.xcprivacy`);
    expect(privacy).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(privacy).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });

  test('the backup exclusion is linked, and names the folder that expo-sqlite uses', () => {
    const linked = autolinked('resolve', 'apple').modules.find(
      ({ packageName }) => packageName === 'backup-exclusion',
    );
    const [subscriber] = linked.appDelegateSubscribers;
    const swift = read(join(linked.pods[0].podspecDir, `${subscriber}.swift`));
    expect(swift).toContain(`class ${subscriber}: ExpoAppDelegateSubscriber`);
    expect(swift).toContain('didFinishLaunchingWithOptions');
    expect(swift).toContain('documentsDirectory.appendingPathComponent("SQLite"');
    expect(read('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
  });
});

test('the layout stays left-to-right', () => {
  expect(read(`${IOS}/Info.plist`)).toMatch(/ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
    /ExpoLocalization_supportsRTL"[^>]*>false</,
  );
});

test('the status bar is light from the splash on, since every ground is dark', () => {
  expect(read(`${IOS}/Info.plist`)).toContain('UIStatusBarStyleLightContent');
  expect(read('android/app/src/main/res/values/styles.xml')).toContain(
    'android:windowLightStatusBar">false<',
  );
});

test('there is no update service', () => {
  expect(existsSync('node_modules/expo-updates')).toBe(false);
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
    'updates.ENABLED" android:value="false"',
  );
  expect(read(`${IOS}/Supporting/Expo.plist`)).toMatch(/EXUpdatesEnabled<\/key>\s*<false\/>/);
});

test('the app and the package have one version', () => {
  expect(app.expo.version).toBe(manifest.version);
});
