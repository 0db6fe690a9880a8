import { migrateDatabase } from '@/db/migrateDatabase';
import { openJsonStorage } from '@/repositories/jsonStorage';
import type { AppServices } from '@/services/appServices';

import { createDownloadStore, type DownloadStore } from './downloadStore';
import { createHistoryStore, type HistoryStore } from './historyStore';
import { createMenuStore, type MenuStore } from './menuStore';
import { createPlayerStore, type PlayerStore } from './playerStore';
import { createPreferenceStore, type PreferenceStore } from './preferenceStore';
import { createSearchStore, type SearchStore } from './searchStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createUserDataActions, type UserDataActions } from './userDataActions';

export interface AppStores extends UserDataActions {
  services: AppServices;
  settings: SettingsStore;
  preference: PreferenceStore;
  menu: MenuStore;
  history: HistoryStore;
  download: DownloadStore;
  player: PlayerStore;
  search: SearchStore;
  /** Starts the work that the first screen does not wait for. Returns the function that stops it. */
  startBackgroundWork: () => () => void;
}

/** Migrates the database and loads the stores. Rejects, deleting nothing, when storage cannot be opened. */
export async function createAppStores(services: AppServices): Promise<AppStores> {
  await migrateDatabase(services.database);
  const jsonStorage = await openJsonStorage(services.database, services.keyValueStorage);

  const settings = createSettingsStore(services, jsonStorage);
  const preference = createPreferenceStore(services, jsonStorage);
  const menu = createMenuStore(services);
  const history = createHistoryStore(services);
  const search = createSearchStore();
  const download = await createDownloadStore(services, settings);
  const player = await createPlayerStore(services, { settings, preference, history, download });

  function startBackgroundWork(): () => void {
    const stopFunctions: (() => void)[] = [download.getState().startDownloads(), player.getState().startMonitoring()];
    return () => stopFunctions.forEach((stop) => stop());
  }

  const stores = { settings, preference, menu, history, download, player, search };
  return { ...stores, ...createUserDataActions(services, jsonStorage, stores), services, startBackgroundWork };
}
