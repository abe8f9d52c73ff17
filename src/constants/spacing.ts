export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radius = { tile: 10, control: 14, card: 16, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_COMPACT_WINDOW_WIDTH = 359;
export const WIDE_WINDOW_WIDTH = 1024;
export const MAX_CONTENT_WIDTH = 1360;
export const MAX_FORM_WIDTH = 720;
