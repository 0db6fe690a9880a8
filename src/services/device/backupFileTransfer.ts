import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFileTransfer } from '../backupFileTransfer';

export const deviceBackupFileTransfer: BackupFileTransfer = {
  shareFile: async (fileName, text) => {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  pickFile: async () => {
    // No type filter: mail and cloud apps label a .json file as plain text or binary, which a filter would hide.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};
