import { ILLUSTRATION_COLORS } from '../theme/colors';

type StrokeProps = { stroke: string; strokeWidth: number; strokeLinecap: 'round'; strokeLinejoin: 'round' };

/** SVG props for the outline of a filled shape. */
export function getOutlineProps(
  strokeWidth: number,
  stroke: string = ILLUSTRATION_COLORS.black,
): StrokeProps {
  return { stroke, strokeWidth, strokeLinecap: 'round', strokeLinejoin: 'round' };
}

/** SVG props for an open line. */
export function getLineProps(strokeWidth: number, stroke?: string): StrokeProps & { fill: 'none' } {
  return { ...getOutlineProps(strokeWidth, stroke), fill: 'none' };
}
