export type HapticPattern = 'light' | 'strong' | 'success';

export interface Haptics {
  vibrate: (pattern: HapticPattern) => void;
}
