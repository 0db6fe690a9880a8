import type { Language } from '@/domain/language';
import type { AppLifecycle } from '@/services/appLifecycle';
import type { BackupFileTransfer } from '@/services/backupFileTransfer';
import type { Clock } from '@/services/clock';
import type { HapticPattern, Haptics } from '@/services/haptics';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { Speech } from '@/services/speech';
import type { Tone, TonePlayer } from '@/services/tonePlayer';

export function createMemoryKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** Follows Jest's fake timers. `setEpochMs` changes the wall clock alone, as the user can in the system settings. */
export function createFakeClock() {
  let epochOffsetMs = 0;
  const clock: Clock = { getEpochMs: () => Date.now() + epochOffsetMs, getMonotonicMs: () => performance.now() };
  return {
    ...clock,
    setEpochMs(epochMs: number) {
      epochOffsetMs = epochMs - Date.now();
    },
  };
}

export function createFakeAppLifecycle() {
  const listeners = new Set<(isActive: boolean) => void>();
  let isActive = true;
  const appLifecycle: AppLifecycle = {
    isActive: () => isActive,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return {
    ...appLifecycle,
    setActive(isNowActive: boolean) {
      isActive = isNowActive;
      listeners.forEach((listener) => listener(isActive));
    },
  };
}

interface RecordingSpeech extends Speech {
  utterances: { text: string; language: Language }[];
  languagesWithoutVoice: Set<Language>;
  utteranceDurationMs: number;
}

export function createRecordingSpeech(): RecordingSpeech {
  const pendingCallbacks = new Map<ReturnType<typeof setTimeout>, () => void>();

  function endUtterance(timer: ReturnType<typeof setTimeout>) {
    const onEnd = pendingCallbacks.get(timer);
    clearTimeout(timer);
    pendingCallbacks.delete(timer);
    onEnd?.();
  }

  const speech: RecordingSpeech = {
    utterances: [],
    languagesWithoutVoice: new Set(),
    utteranceDurationMs: 0,
    hasVoice: async (language) => !speech.languagesWithoutVoice.has(language),
    speak(text, language, onEnd) {
      speech.utterances.push({ text, language });
      const timer = setTimeout(() => endUtterance(timer), speech.utteranceDurationMs);
      pendingCallbacks.set(timer, onEnd);
    },
    stop: () => [...pendingCallbacks.keys()].forEach(endUtterance),
  };
  return speech;
}

export function createRecordingTonePlayer(): TonePlayer & { tones: Tone[] } {
  const tones: Tone[] = [];
  return { tones, play: (tone) => void tones.push(tone) };
}

export function createRecordingHaptics(): Haptics & { patterns: HapticPattern[] } {
  const patterns: HapticPattern[] = [];
  return { patterns, vibrate: (pattern) => void patterns.push(pattern) };
}

interface FakeBackupFileTransfer extends BackupFileTransfer {
  sharedFiles: { fileName: string; text: string }[];
  /** The shared files that the device still holds. */
  cachedFileNames: string[];
  /** The content of the file that the user picks. Null cancels the picker. */
  pickedText: string | null;
}

export function createFakeBackupFileTransfer(): FakeBackupFileTransfer {
  const transfer: FakeBackupFileTransfer = {
    sharedFiles: [],
    pickedText: null,
    cachedFileNames: [],
    async shareFile(fileName, text) {
      transfer.sharedFiles.push({ fileName, text });
      transfer.cachedFileNames.push(fileName);
    },
    deleteSharedFiles: () => void (transfer.cachedFileNames = []),
    async pickFile() {
      const text = transfer.pickedText;
      return text === null
        ? null
        : { sizeBytes: Buffer.byteLength(text), readText: async () => text, deleteCopy: () => undefined };
    },
  };
  return transfer;
}
