export type Tone = 'tick' | 'start' | 'switch' | 'rest' | 'finish';

export interface TonePlayer {
  play: (tone: Tone) => void;
}
