import type { ThemeId } from '@/domain/taxonomy';

export interface Colors {
  background: string;
  card: string;
  /** Fill of fields, secondary buttons and badges. */
  raised: string;
  sheet: string;
  text: string;
  textSecondary: string;
  border: string;
  borderStrong: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  warning: string;
  warningContainer: string;
  danger: string;
  onDanger: string;
  dangerContainer: string;
  pressedOverlay: string;
  scrim: string;
}

export const DARK_COLORS: Colors = {
  background: '#070C14',
  card: '#0C1420',
  raised: '#1A273B',
  sheet: '#101A29',
  text: '#EDF3F9',
  textSecondary: '#9FB0C3',
  border: 'rgba(237, 243, 249, 0.12)',
  borderStrong: 'rgba(237, 243, 249, 0.24)',
  primary: '#3FE0B6',
  onPrimary: '#070C14',
  primaryContainer: '#113033',
  warning: '#F5B759',
  warningContainer: '#28241E',
  danger: '#FF6B6B',
  onDanger: '#070C14',
  dangerContainer: '#2E1A22',
  pressedOverlay: 'rgba(159, 176, 195, 0.22)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const LIGHT_COLORS: Colors = {
  background: '#F5F7F6',
  card: '#FFFFFF',
  raised: '#E8EEEC',
  sheet: '#FFFFFF',
  text: '#132019',
  textSecondary: '#4F625B',
  border: 'rgba(19, 32, 25, 0.12)',
  borderStrong: 'rgba(19, 32, 25, 0.24)',
  primary: '#08765C',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDEEE8',
  warning: '#8A5A00',
  warningContainer: '#F8ECD6',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerContainer: '#FBE5E3',
  pressedOverlay: 'rgba(19, 32, 25, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

/** Colours on and behind trainer pictures. They are the same in both schemes, because the videos are. */
export const PICTURE_COLORS = {
  background: '#E4EDEE',
  text: '#132019',
  textSecondary: '#44554F',
  /** Fill of a control or badge that lies on a picture. */
  surface: '#FFFFFF',
  overlay: 'rgba(255, 255, 255, 0.45)',
  favourite: '#D23556',
} as const;

export const COURSE_TINTS: Record<ThemeId, string> = {
  'morning-wake-up': '#FCE9C8',
  'loosening-up': '#D5F2E8',
  'relaxing-stretches': '#E3DDF9',
  'balance-fall-prevention': '#D8E8FB',
  'desk-refresh': '#D6F0F5',
  'back-care': '#FBE0D6',
  'knee-care': '#E2F1D5',
  'strength-stamina': '#FADCE8',
};
