export const SCREEN_MARGIN = 16;
/** Keeps lines readable in a very wide window. */
export const MAX_CONTENT_WIDTH = 808;
export const GAP = 12;
export const RADII = { tag: 6, input: 10, tile: 12, button: 14, card: 16, sheet: 24, pill: 999 };

/** Buttons and inputs. */
export const CONTROL_HEIGHT = 52;
/** Large enough for a gloved finger. */
export const MIN_TOUCH_SIZE = 48;
export const DISABLED_OPACITY = 0.45;

/** From this window width, tabs become a rail and details open in a second pane. */
export const WIDE_LAYOUT_MIN_WIDTH = 840;

export const DURATIONS_MS = { short: 150, long: 250 };
