import { createStore, type StoreApi } from 'zustand/vanilla';

export const DOWNLOAD_FAULTS = ['offline', 'mobileData', 'slow', 'notFound', 'corrupt', 'lowStorage'] as const;
export type DownloadFault = (typeof DOWNLOAD_FAULTS)[number];

/** The localStorage key of the active faults, as a comma-separated list. */
export const FAULTS_STORAGE_KEY = 'yururi.downloadFaults';

export type DownloadFaultStore = StoreApi<{ faults: readonly DownloadFault[] }>;

function loadFaults(): DownloadFault[] {
  const storedNames = localStorage.getItem(FAULTS_STORAGE_KEY)?.split(',') ?? [];
  return DOWNLOAD_FAULTS.filter((fault) => storedNames.includes(fault));
}

/** The faults survive a reload. A test changes them by writing the key and dispatching a `storage` event. */
export function createDownloadFaultStore(): DownloadFaultStore {
  const store = createStore<{ faults: readonly DownloadFault[] }>(() => ({ faults: loadFaults() }));
  store.subscribe(({ faults }) => localStorage.setItem(FAULTS_STORAGE_KEY, faults.join(',')));
  window.addEventListener('storage', () => store.setState({ faults: loadFaults() }));
  return store;
}
