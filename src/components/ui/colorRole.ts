import { PICTURE_COLORS, type Colors } from '@/theme/colors';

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
