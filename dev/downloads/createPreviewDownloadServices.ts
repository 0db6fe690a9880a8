import type { AppServices } from '@/services/appServices';
import type { ConnectionType } from '@/services/networkMonitor';

import { createFakeNetworkMonitor } from '../fakeNetworkMonitor';
import { createBrowserVideoFileStore } from './browserVideoFileStore';
import type { DownloadFault, DownloadFaultStore } from './downloadFaults';
import { createHttpVideoSource } from './httpVideoSource';

export async function createPreviewDownloadServices(
  videoBaseUrl: string,
  faultStore: DownloadFaultStore,
): Promise<Pick<AppServices, 'videoSource' | 'videoFileStore' | 'networkMonitor'>> {
  const hasFault = (fault: DownloadFault): boolean => faultStore.getState().faults.includes(fault);

  function getConnectionType(): ConnectionType {
    if (hasFault('offline') || !navigator.onLine) return 'offline';
    return hasFault('mobileData') ? 'mobile' : 'wifi';
  }

  const networkMonitor = createFakeNetworkMonitor(getConnectionType());
  const publishConnectionType = (): void => networkMonitor.setConnectionType(getConnectionType());
  faultStore.subscribe(publishConnectionType);
  window.addEventListener('online', publishConnectionType);
  window.addEventListener('offline', publishConnectionType);

  const fileStore = await createBrowserVideoFileStore();
  return {
    networkMonitor,
    videoSource: createHttpVideoSource({ baseUrl: videoBaseUrl, fileStore, hasFault }),
    videoFileStore: { ...fileStore, getFreeBytes: () => (hasFault('lowStorage') ? 0 : fileStore.getFreeBytes()) },
  };
}
