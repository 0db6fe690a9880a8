import type { AppLifecycle } from './appLifecycle';
import type { BackupFileTransfer } from './backupFileTransfer';
import type { Clock } from './clock';
import type { AppConfiguration } from './configuration';
import type { AppDatabase } from './database';
import type { DeviceLocale } from './deviceLocale';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { NetworkMonitor } from './networkMonitor';
import type { Speech } from './speech';
import type { TonePlayer } from './tonePlayer';
import type { VideoFileStore } from './videoFileStore';
import type { VideoSource } from './videoSource';

/** Everything the app needs from its platform. An entry point builds it and passes it to `createApp`. */
export interface AppServices {
  configuration: AppConfiguration;
  database: AppDatabase;
  keyValueStorage: KeyValueStorage;
  videoSource: VideoSource;
  videoFileStore: VideoFileStore;
  backupFileTransfer: BackupFileTransfer;
  networkMonitor: NetworkMonitor;
  appLifecycle: AppLifecycle;
  deviceLocale: DeviceLocale;
  clock: Clock;
  speech: Speech;
  tonePlayer: TonePlayer;
  haptics: Haptics;
  /** Returns the lowercase hexadecimal SHA-256 of `bytes`. */
  computeSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
  generateId: () => string;
}
