import type { BackupFileTransfer, PickedFile } from '@/services/backupFileTransfer';

function downloadFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text(), deleteCopy: () => undefined } : null);
    };
    input.click();
  });
}

/** A browser keeps no copy of a downloaded or picked file, so there is none to delete. */
export const browserBackupFileTransfer: BackupFileTransfer = {
  shareFile: downloadFile,
  deleteSharedFiles: () => undefined,
  pickFile,
};
