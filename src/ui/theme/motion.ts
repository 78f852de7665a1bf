/** Milliseconds. */
export const DURATIONS = {
  press: 60,
  fade: 160,
  sheetEntrance: 300,
  doubleTap: 450,
  leverPull: 160,
  windUp: 260,
  spin: 2500,
  settle: 220,
  tickInterval: 60,
  pointerFlick: 30,
  bulbCycle: 260,
  propellerCycle: 280,
  bounceCycle: 1100,
  blinkCycle: 3800,
  celebration: 2400,
  dragHold: 350,
  dragReturn: 350,
  message: 7000,
  /** A screen reader needs longer to reach the message's action. */
  messageWithScreenReader: 30_000,
} as const;

export const SPRINGS = {
  press: { mass: 1, damping: 12, stiffness: 200 },
  card: { mass: 1, damping: 24, stiffness: 220 },
  sheet: { mass: 1, damping: 34, stiffness: 320, overshootClamping: true },
  overshoot: { mass: 1, damping: 10, stiffness: 190 },
  pointer: { mass: 0.4, damping: 9, stiffness: 420 },
} as const;

export const PRESSED_SCALE = 0.97;
export const SWIPE_ACTIVATION_DISTANCE = 12;
