export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = { sm: 8, md: 12, lg: 16, xl: 20, sheet: 28, pill: 999 } as const;

export const SCREEN_GUTTER = SPACING.xl;
export const OUTLINE_WIDTH = 2;
export const SHADOW_OFFSET = 4;
export const MIN_TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 600;
export const DISABLED_OPACITY = 0.4;
/** A window lower than this uses smaller illustrations. */
export const COMPACT_WINDOW_HEIGHT = 700;
