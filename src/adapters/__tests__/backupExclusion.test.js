import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { excludeFilesFromBackup } from '../backupExclusion';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/container/Documents' } },
  ios: { excludeFromBackupKey: jest.fn() },
}));

test('excludes the document directory only on iOS', async () => {
  await excludeFilesFromBackup();

  expect(BlobUtil.ios.excludeFromBackupKey.mock.calls.flat()).toEqual(
    Platform.select({ ios: ['/container/Documents'], android: [] }),
  );
});
