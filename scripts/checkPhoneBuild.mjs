// Checks what can be checked of a phone build without a platform SDK: both release bundles, and the generated
// native projects.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const EXPO_CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/expo');
const MAX_BYTECODE_SIZE_BYTES = 6_000_000;
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Haulnote/Info.plist';
// Gradle adds those of the libraries' own manifests, such as CAMERA and POST_NOTIFICATIONS.
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), 'haulnote-build-'));

function runExpo(commandArguments, workingDirectory) {
  execFileSync(EXPO_CLI_PATH, commandArguments, {
    cwd: workingDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
  });
}

after(() => rmSync(temporaryDirectory, { recursive: true }));

describe('release bundles', () => {
  const outputDirectory = path.join(temporaryDirectory, 'export');

  function readBundleFile(platform, extension) {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    return readFileSync(
      path.join(
        directory,
        readdirSync(directory).find((name) => name.endsWith(extension)),
      ),
    );
  }

  before(() => runExpo(['export', '--source-maps', '--output-dir', outputDirectory], PROJECT_DIRECTORY));

  for (const platform of ['android', 'ios']) {
    test(`${platform} holds no development, test or server code`, () => {
      const { sources } = JSON.parse(readBundleFile(platform, '.map'));
      const ownSources = sources.filter((source) => !source.includes('node_modules'));

      assert.ok(ownSources.some((source) => source.endsWith('src/runtime/createRuntime.js')));
      assert.deepEqual(
        ownSources.filter((source) => /(^|\/)(dev|test|e2e|server|__tests__)\//.test(source)),
        [],
      );
    });

    test(`${platform} bytecode is under ${MAX_BYTECODE_SIZE_BYTES} bytes`, (context) => {
      const sizeBytes = readBundleFile(platform, '.hbc').length;
      context.diagnostic(`${sizeBytes} bytes`);

      assert.ok(sizeBytes < MAX_BYTECODE_SIZE_BYTES);
    });
  }
});

describe('native projects', () => {
  const projectCopy = path.join(temporaryDirectory, 'project');
  const expectedPatternsByFile = {
    [MANIFEST_PATH]: [/android:allowBackup="false"/, /foreground_service_icon/],
    'android/app/src/main/res/values/styles.xml': [/@color\/colorAccent/],
    'ios/Haulnote/Supporting/hi.lproj/InfoPlist.strings': [/NSCameraUsageDescription/],
    [INFO_PLIST_PATH]: [
      /NSCameraUsageDescription/,
      /NSPhotoLibraryAddUsageDescription/,
      /NSLocationWhenInUseUsageDescription/,
      /<string>location<\/string>/,
      /<string>processing<\/string>/,
    ],
  };

  function readProjectFile(filePath) {
    return readFileSync(path.join(projectCopy, filePath), 'utf8');
  }

  before(() => {
    for (const entry of ['app.config.js', 'package.json', 'assets', 'scripts']) {
      cpSync(path.join(PROJECT_DIRECTORY, entry), path.join(projectCopy, entry), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(projectCopy, 'node_modules'));
    runExpo(['prebuild', '--no-install'], projectCopy);
  });

  test('AndroidManifest.xml requests only the expected permissions', () => {
    const matches = readProjectFile(MANIFEST_PATH).matchAll(
      /android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
    );

    assert.deepEqual(
      [...matches].map(([, name]) => name),
      EXPECTED_ANDROID_PERMISSIONS,
    );
  });

  test("Info.plist has no library's default permission text", () => {
    assert.doesNotMatch(readProjectFile(INFO_PLIST_PATH), /Allow \$\(PRODUCT_NAME\)/);
  });

  for (const [filePath, expectedPatterns] of Object.entries(expectedPatternsByFile)) {
    for (const pattern of expectedPatterns) {
      test(`${path.basename(filePath)} matches ${pattern}`, () => {
        assert.match(readProjectFile(filePath), pattern);
      });
    }
  }
});
