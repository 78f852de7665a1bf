/** The stage is drawn in these units and scaled to the space that the screen has left. */
export const STAGE_WIDTH = 390;
export const STAGE_HEIGHT = 532;
export const MAX_STAGE_SCALE = 1.7;

export const WHEEL_CENTER = { x: 195, y: 198 };
export const DISC_RADIUS = 146;
export const HUB_RADIUS = 28;
