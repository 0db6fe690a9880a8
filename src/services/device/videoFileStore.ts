import { Directory, File, Paths } from 'expo-file-system';

import type { VideoFileStore } from '../videoFileStore';

const DIRECTORY_NAME = 'videos';

/**
 * Videos are in the cache directory, which device backups exclude. The system can purge that directory at any time;
 * a download task creates it again.
 */
export function createDeviceVideoFileStore(): VideoFileStore {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  const getFile = (fileName: string): File => new File(directory, fileName);

  function deleteFile(fileName: string): void {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  }

  return {
    listFileNames: () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    getFileSize(fileName) {
      const file = getFile(fileName);
      return file.exists ? file.size : null;
    },
    readBytes: (fileName) => getFile(fileName).bytes(),
    renameFile(fileName, newFileName) {
      deleteFile(newFileName);
      getFile(fileName).rename(newFileName);
    },
    deleteFile,
    getUri: (fileName) => getFile(fileName).uri,
    getFreeBytes: () => Paths.availableDiskSpace,
  };
}
