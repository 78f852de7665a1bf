import { HUB_RADIUS } from './stageLayout';

export const LABEL_OUTER_RADIUS = 135;
export const LABEL_GAP = 3;

const MAX_ICON_SIZE = 22;
const MIN_ICON_SIZE = 9;
const MIN_TEXT_WIDTH = 36;
const LINE_HEIGHT_RATIO = 1.3;
const HUB_CLEARANCE = 4;

/** In stage units. The icon ends at `LABEL_OUTER_RADIUS`, and the text lies between it and the hub. */
export type LabelLayout = {
  iconSize: number;
  text: { width: number; fontSize: number; lineHeight: number } | null;
};

function getFontSize(sweepAngle: number): number {
  if (sweepAngle >= 34) return 15;
  return sweepAngle >= 20 ? 13 : 11;
}

/** As a segment narrows, its text gets shorter, then only the icon stays, then nothing. */
export function getLabelLayout(sweepAngle: number): LabelLayout | null {
  // The width of the segment per unit of radius. Beyond a quarter turn it no longer limits the label.
  const widthRatio = 2 * Math.tan((Math.min(sweepAngle, 90) * Math.PI) / 360);
  const iconSize = Math.min(MAX_ICON_SIZE, 0.8 * widthRatio * (LABEL_OUTER_RADIUS - MAX_ICON_SIZE));
  if (iconSize < MIN_ICON_SIZE) return null;

  const fontSize = getFontSize(sweepAngle);
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const innerRadius = Math.max(HUB_RADIUS + HUB_CLEARANCE, lineHeight / widthRatio);
  const width = LABEL_OUTER_RADIUS - iconSize - LABEL_GAP - innerRadius;
  return { iconSize, text: width >= MIN_TEXT_WIDTH ? { width, fontSize, lineHeight } : null };
}
