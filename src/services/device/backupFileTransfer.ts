import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFileTransfer } from '../backupFileTransfer';

const DIRECTORY_NAME = 'backups';

function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

export const deviceBackupFileTransfer: BackupFileTransfer = {
  shareFile: async (fileName, text) => {
    deleteSharedFiles();
    const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  deleteSharedFiles,

  pickFile: async () => {
    // No type filter: mail and cloud apps label a .json file as plain text or binary, which a filter would hide.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text(), deleteCopy: () => file.delete() };
  },
};
