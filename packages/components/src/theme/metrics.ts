export const RADIUS = { field: 12, button: 14, card: 20, sheet: 24, round: 999 } as const;
export const MOTION_MS = { press: 120, reveal: 200, sheet: 280 } as const;

export const TOUCH_TARGET = 44;
export const GUTTER = 16;
export const COLUMN_WIDTH = 520;
