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

      assert.ok(ownSources.some((source) => source.endsWith('src/createRuntime.js')));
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
    'android/app/src/main/AndroidManifest.xml': [
      /permission.ACCESS_FINE_LOCATION"/,
      /permission.FOREGROUND_SERVICE_LOCATION"/,
      /permission.RECEIVE_BOOT_COMPLETED"/,
      /permission.SYSTEM_ALERT_WINDOW" tools:node="remove"/,
      /android:allowBackup="false"/,
    ],
    'ios/Haulnote/Info.plist': [
      /NSCameraUsageDescription<\/key>\s*<string>Haulnote/,
      /NSPhotoLibraryUsageDescription<\/key>\s*<string>Haulnote/,
      /NSLocationWhenInUseUsageDescription<\/key>\s*<string>Haulnote/,
      /<string>location<\/string>/,
      /<string>processing<\/string>/,
    ],
  };

  before(() => {
    for (const entry of ['app.config.js', 'package.json', 'assets']) {
      cpSync(path.join(PROJECT_DIRECTORY, entry), path.join(projectCopy, entry), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(projectCopy, 'node_modules'));
    runExpo(['prebuild', '--no-install'], projectCopy);
  });

  for (const [filePath, expectedPatterns] of Object.entries(expectedPatternsByFile)) {
    for (const pattern of expectedPatterns) {
      test(`${path.basename(filePath)} matches ${pattern}`, () => {
        assert.match(readFileSync(path.join(projectCopy, filePath), 'utf8'), pattern);
      });
    }
  }
});
