import type { ColorRole } from './colorRole';

export interface ControlColors {
  fill: ColorRole | null;
  content: ColorRole;
}

export const CONTROL_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'raised', content: 'text' },
  tonal: { fill: 'primaryContainer', content: 'primary' },
  warning: { fill: 'warningContainer', content: 'warning' },
  danger: { fill: 'danger', content: 'onDanger' },
  dangerTonal: { fill: 'dangerContainer', content: 'danger' },
  /** No fill, accent content. */
  link: { fill: null, content: 'primary' },
  /** No fill, secondary content. */
  plain: { fill: null, content: 'textSecondary' },
  /** White, for use on a trainer picture. */
  onPicture: { fill: 'pictureSurface', content: 'onPicture' },
  /** Dark, for the main action on a trainer picture. */
  onPictureStrong: { fill: 'onPicture', content: 'pictureSurface' },
} as const satisfies Record<string, ControlColors>;

export type ControlVariant = keyof typeof CONTROL_COLORS;
