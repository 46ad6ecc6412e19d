// Sizes in points, on a grid of 8 with half steps.

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { chip: 4, note: 8, card: 12, sheet: 20, round: 999 } as const;

/** The smallest thing that a thumb can be asked to hit. */
export const TOUCH_TARGET = 44;

export const CONTROL_HEIGHT = 48;

export const MOTION_MS = 240;
