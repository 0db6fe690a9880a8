import type { AppServices } from '../appServices';
import { systemClock } from '../clock';
import { deviceAppLifecycle } from './appLifecycle';
import { deviceBackupFileTransfer } from './backupFileTransfer';
import { computeSha256 } from './computeSha256';
import { readConfiguration } from './configuration';
import { openDeviceDatabase } from './database';
import { readDeviceLocale } from './deviceLocale';
import { generateId } from './generateId';
import { deviceHaptics } from './haptics';
import { deviceKeyValueStorage } from './keyValueStorage';
import { createDeviceNetworkMonitor } from './networkMonitor';
import { deviceSpeech } from './speech';
import { createDeviceTonePlayer } from './tonePlayer';
import { createDeviceVideoFileStore } from './videoFileStore';
import { createDeviceVideoSource } from './videoSource';

export async function createDeviceServices(configuration = readConfiguration()): Promise<AppServices> {
  const videoFileStore = createDeviceVideoFileStore();
  return {
    configuration,
    database: openDeviceDatabase(),
    keyValueStorage: deviceKeyValueStorage,
    videoSource: createDeviceVideoSource(configuration.videoBaseUrl, videoFileStore),
    videoFileStore,
    backupFileTransfer: deviceBackupFileTransfer,
    networkMonitor: createDeviceNetworkMonitor(),
    appLifecycle: deviceAppLifecycle,
    deviceLocale: readDeviceLocale(),
    clock: systemClock,
    speech: deviceSpeech,
    tonePlayer: createDeviceTonePlayer(),
    haptics: deviceHaptics,
    computeSha256,
    generateId,
  };
}
