export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32 } as const;

export const RADIUS = { control: 10, tile: 14, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** Single-column content is centred at this width on tablets and in landscape. */
export const CONTENT_COLUMN_STYLE = { alignSelf: 'center', width: '100%', maxWidth: 640 } as const;
