import type { Point } from '../art/geometry';

export type PoseName = 'waving' | 'presenting' | 'marching' | 'cheering' | 'sleeping' | 'shrugging';

export type Extremity = 'shoe' | 'open-glove' | 'closed-glove';

/** A curve from `joint`, ending in a shoe or a glove. Coordinates are in the mascot's 280 x 290 drawing. */
export type Limb = {
  joint: Point;
  curve: string;
  extremity: Extremity;
  extremityTransform: string;
  /** The peak rotation around `joint` during the loop, in degrees. */
  swingAngle: number;
};

export type EyeStyle = { kind: 'open'; gaze: Point } | { kind: 'happy' } | { kind: 'closed' };
export type MouthStyle = 'grin' | 'smile' | 'whistle' | 'wavy' | 'snore';
export type DecorationName = 'sparkles' | 'note' | 'sleep';

export type Pose = {
  bodyY: number;
  bodyRotation: number;
  /** How far the body sinks during the loop. A negative value lifts the whole figure. */
  bounceDistance: number;
  shadowRadius: number;
  legs: Limb[];
  arms: Limb[];
  hasArmsInFront?: boolean;
  eyes: EyeStyle;
  mouth: MouthStyle;
  decoration?: DecorationName;
};

function createLimb(
  [x, y]: [number, number],
  curve: string,
  extremity: Extremity,
  extremityTransform: string,
  swingAngle = 0,
): Limb {
  return { joint: { x, y }, curve, extremity, extremityTransform, swingAngle };
}

const ARM_ON_HIP = createLimb(
  [80, 146],
  'C40 150 34 186 66 194',
  'closed-glove',
  'translate(66 194) rotate(100) scale(-1 1)',
);

const STANDING = {
  bodyY: 130,
  bounceDistance: 6,
  shadowRadius: 70,
  legs: [
    createLimb([122, 188], 'Q108 222 116 252', 'shoe', 'translate(116 253) scale(-1 1)'),
    createLimb([158, 188], 'Q174 222 164 252', 'shoe', 'translate(164 253)'),
  ],
};

export const POSES: Record<PoseName, Pose> = {
  waving: {
    ...STANDING,
    bodyRotation: -5,
    arms: [
      ARM_ON_HIP,
      createLimb([200, 146], 'Q242 150 243 108', 'open-glove', 'translate(243 106) rotate(8)', 9),
    ],
    eyes: { kind: 'open', gaze: { x: 2, y: 0 } },
    mouth: 'grin',
  },
  presenting: {
    ...STANDING,
    bodyRotation: 6,
    arms: [
      ARM_ON_HIP,
      createLimb([200, 156], 'Q220 178 234 156', 'open-glove', 'translate(235 154) rotate(44)', 4),
    ],
    eyes: { kind: 'open', gaze: { x: 4, y: -4 } },
    mouth: 'smile',
  },
  shrugging: {
    ...STANDING,
    bodyRotation: -9,
    arms: [
      createLimb([80, 156], 'Q58 188 46 160', 'open-glove', 'translate(45 158) rotate(-42)', 5),
      createLimb(
        [200, 156],
        'Q222 188 234 160',
        'open-glove',
        'translate(235 158) rotate(42) scale(-1 1)',
        -5,
      ),
    ],
    eyes: { kind: 'open', gaze: { x: -3, y: -4 } },
    mouth: 'wavy',
  },
  marching: {
    ...STANDING,
    bodyRotation: 7,
    legs: [
      createLimb([126, 188], 'Q122 234 84 236', 'shoe', 'translate(82 236) rotate(62)', -20),
      createLimb([154, 188], 'Q196 200 186 246', 'shoe', 'translate(187 247) rotate(-18)', 20),
    ],
    arms: [
      createLimb(
        [80, 140],
        'Q38 134 44 172',
        'closed-glove',
        'translate(45 174) rotate(170) scale(-1 1)',
        14,
      ),
      createLimb([200, 152], 'Q234 176 242 146', 'closed-glove', 'translate(242 144) rotate(12)', -14),
    ],
    eyes: { kind: 'open', gaze: { x: 4, y: 1 } },
    mouth: 'whistle',
    decoration: 'note',
  },
  cheering: {
    bodyY: 118,
    bodyRotation: 0,
    bounceDistance: -12,
    shadowRadius: 44,
    legs: [
      createLimb([120, 172], 'Q112 222 84 214', 'shoe', 'translate(82 214) rotate(58) scale(-1 1)', 8),
      createLimb([160, 172], 'Q172 218 198 208', 'shoe', 'translate(200 208) rotate(-62)', -8),
    ],
    arms: [
      createLimb([80, 128], 'Q42 120 42 80', 'open-glove', 'translate(42 78) rotate(-10) scale(-1 1)', 8),
      createLimb([200, 128], 'Q238 120 238 80', 'open-glove', 'translate(238 78) rotate(10)', -8),
    ],
    eyes: { kind: 'happy' },
    mouth: 'grin',
    decoration: 'sparkles',
  },
  sleeping: {
    bodyY: 204,
    bodyRotation: -12,
    bounceDistance: 2,
    shadowRadius: 96,
    legs: [
      createLimb([126, 256], 'Q92 278 62 262', 'shoe', 'translate(62 260) rotate(72) scale(-1 1)'),
      createLimb([154, 256], 'Q188 278 218 262', 'shoe', 'translate(218 260) rotate(-72)'),
    ],
    arms: [
      createLimb([76, 214], 'Q66 254 98 258', 'closed-glove', 'translate(100 258) rotate(88) scale(-1 1)'),
      createLimb([204, 214], 'Q214 254 182 258', 'closed-glove', 'translate(180 258) rotate(-88)'),
    ],
    hasArmsInFront: true,
    eyes: { kind: 'closed' },
    mouth: 'snore',
    decoration: 'sleep',
  },
};
