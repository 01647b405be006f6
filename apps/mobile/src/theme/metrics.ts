export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32, xxxl: 40 };

export const RADIUS = { badge: 6, control: 12, card: 20, dialog: 24 };

export const MIN_TARGET_SIZE = 44;
export const MIN_CONTROL_HEIGHT = 52;
export const MAX_CONTENT_WIDTH = 640;

/** Text in headers and the tab bar stops growing here, so that the content keeps its room. */
export const MAX_BAR_TEXT_SCALE = 1.5;
