import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/** Keeps the files of fileStore out of iCloud backups. Android's backup is turned off in app.config.js. */
export async function excludeFilesFromBackup() {
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(BlobUtil.fs.dirs.DocumentDir);
}
