export const spacing = {tiny: 4, small: 8, gap: 12, margin: 16, section: 24} as const;

export const radius = {small: 10, control: 14, button: 16, card: 18, sheet: 24, pill: 999} as const;

export const MIN_TOUCH_SIZE = 48;
export const CLOCK_CONTROL_SIZE = 56;
export const MAX_CONTENT_WIDTH = 640;
