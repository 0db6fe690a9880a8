import { PICTURE_COLORS, type Colors } from '@/theme/colors';
import { createStyles } from '@/theme/theme';

const PICTURE_ROLES = {
  onPicture: PICTURE_COLORS.text,
  onPictureSecondary: PICTURE_COLORS.textSecondary,
  pictureSurface: PICTURE_COLORS.surface,
  favourite: PICTURE_COLORS.favourite,
};

export type ColorRole = keyof Colors | keyof typeof PICTURE_ROLES;

function isPictureRole(role: ColorRole): role is keyof typeof PICTURE_ROLES {
  return role in PICTURE_ROLES;
}

export function resolveColor(role: ColorRole, colors: Colors): string {
  return isPictureRole(role) ? PICTURE_ROLES[role] : colors[role];
}

function createRoleStyles<Style>(colors: Colors, createStyle: (color: string) => Style): Record<ColorRole, Style> {
  const entries = Object.entries({ ...colors, ...PICTURE_ROLES }).map(([role, color]) => [role, createStyle(color)]);
  return Object.fromEntries(entries) as Record<ColorRole, Style>;
}

/** One constant style for each role. React Native skips a style that is the same object as in the last render. */
export const useTextColorStyles = createStyles(({ colors }) => createRoleStyles(colors, (color) => ({ color })));

export const useFillStyles = createStyles(({ colors }) =>
  createRoleStyles(colors, (backgroundColor) => ({ backgroundColor })),
);
