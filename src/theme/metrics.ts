export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { input: 14, card: 24, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;

/** Keeps content at a readable width on tablets and unfolded phones. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 600, alignSelf: 'center' } as const;
