import { type Backup, BACKUP_FORMAT, serializeBackup } from '@/domain/backup';
import { toLocalDate } from '@/domain/localDate';
import { EMPTY_USER_DATA, type UserData } from '@/domain/userData';
import type { JsonStorage } from '@/repositories/jsonStorage';
import { readUserData, replaceUserData } from '@/repositories/userDataRepository';
import type { AppServices } from '@/services/appServices';

import type { DownloadStore } from './downloadStore';
import type { HistoryStore } from './historyStore';
import type { MenuStore } from './menuStore';
import type { PlayerStore } from './playerStore';
import type { PreferenceStore } from './preferenceStore';
import type { SearchStore } from './searchStore';
import type { SettingsStore } from './settingsStore';

export interface UserDataActions {
  /** Deletes all user data and videos. When it rejects, the user data is intact but the videos may be gone. */
  resetUserData: () => Promise<void>;
  /** Offers a backup file through the share sheet. */
  exportBackup: () => Promise<void>;
  /** Replaces all user data with `backup`, from `pickBackup`, or rejects and keeps all of it. Videos stay. */
  importBackup: (backup: Backup) => Promise<void>;
}

interface UserDataStores {
  settings: SettingsStore;
  preference: PreferenceStore;
  menu: MenuStore;
  history: HistoryStore;
  download: DownloadStore;
  player: PlayerStore;
  search: SearchStore;
}

export function createUserDataActions(
  { database, clock, backupFileTransfer }: AppServices,
  jsonStorage: JsonStorage,
  { settings, preference, menu, history, download, player, search }: UserDataStores,
): UserDataActions {
  /** A run that outlived the replacement would write its record into the new data. */
  function discardRun(): Promise<void> {
    player.getState().cancelRun();
    return player.getState().discardCheckpoint();
  }

  async function replaceAndReload(userData: UserData): Promise<void> {
    await replaceUserData(jsonStorage, userData);
    for (const store of [settings, preference, menu, history]) store.getState().reload();
  }

  // The replacement is the last step that can fail, so a rejection never follows a change to the user data.
  return {
    resetUserData: async () => {
      await discardRun();
      await download.getState().clearCache();
      backupFileTransfer.deleteSharedFiles();
      await replaceAndReload(EMPTY_USER_DATA);
      search.getState().replaceFilters({});
    },

    importBackup: async (backup) => {
      await discardRun();
      await replaceAndReload(backup);
    },

    exportBackup: async () => {
      const exportedAt = clock.getEpochMs();
      const userData = readUserData(database, jsonStorage, settings.getState().settings);
      const fileName = `${BACKUP_FORMAT}-${toLocalDate(new Date(exportedAt))}.json`;
      await backupFileTransfer.shareFile(fileName, serializeBackup({ exportedAt, ...userData }));
    },
  };
}
