import type { AppServices } from '@/services/appServices';
import { systemClock } from '@/services/clock';
import { deviceAppLifecycle } from '@/services/device/appLifecycle';
import { computeSha256 } from '@/services/device/computeSha256';
import { readConfiguration } from '@/services/device/configuration';
import { readDeviceLocale } from '@/services/device/deviceLocale';
import { generateId } from '@/services/device/generateId';
import { deviceHaptics } from '@/services/device/haptics';
import { deviceKeyValueStorage } from '@/services/device/keyValueStorage';
import { deviceSpeech } from '@/services/device/speech';
import { createDeviceTonePlayer } from '@/services/device/tonePlayer';
import { createPreviewDownloadServices } from './downloads/createPreviewDownloadServices';
import type { DownloadFaultStore } from './downloads/downloadFaults';
import { browserBackupFileTransfer } from './preview/backupFileTransfer';
import { openPreviewDatabase } from './preview/database';
import { installPreviewControls } from './previewControls';
import { startStandInTiming } from './standInTiming';
import { addStorageFaults } from './storageFaults';

/** The device services that run in a browser, with stand-ins for SQLite, files and the connection type. */
export async function createPreviewServices(faultStore: DownloadFaultStore): Promise<AppServices> {
  const videoBaseUrl = `${location.origin}/videos`;
  const endTiming = startStandInTiming();
  const [database, downloadServices] = await Promise.all([
    openPreviewDatabase(),
    createPreviewDownloadServices(videoBaseUrl, faultStore),
  ]);
  endTiming();
  const { keyValueStorage, setWritesFailing } = addStorageFaults(database, deviceKeyValueStorage);

  const services: AppServices = {
    ...downloadServices,
    configuration: { ...readConfiguration(), videoBaseUrl },
    database,
    keyValueStorage,
    backupFileTransfer: browserBackupFileTransfer,
    appLifecycle: deviceAppLifecycle,
    deviceLocale: readDeviceLocale(),
    clock: systemClock,
    speech: deviceSpeech,
    tonePlayer: createDeviceTonePlayer(),
    haptics: deviceHaptics,
    computeSha256,
    generateId,
  };
  await installPreviewControls({ services, setWritesFailing });
  return services;
}
