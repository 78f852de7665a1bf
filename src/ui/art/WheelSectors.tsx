import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { createSectorPath } from './geometry';
import { getOutlineProps } from './outline';
import { ILLUSTRATION_COLORS } from '../theme/colors';

export type Sector = { color: string; startAngle: number; endAngle: number };

const BLANK_SECTOR_COUNT = 8;
/** Above this many sectors the outlines get thinner, so that the colors stay visible. */
const FULL_OUTLINE_SECTOR_COUNT = 30;

const BLANK_SECTORS: Sector[] = Array.from({ length: BLANK_SECTOR_COUNT }, (_, index) => ({
  color: index % 2 === 0 ? ILLUSTRATION_COLORS.cream : ILLUSTRATION_COLORS.darkCream,
  startAngle: ((index - 0.5) * 360) / BLANK_SECTOR_COUNT,
  endAngle: ((index + 0.5) * 360) / BLANK_SECTOR_COUNT,
}));

type WheelSectorsProps = { sectors: readonly Sector[]; radius: number; outlineWidth: number };

/** Draws one path per color, however many sectors there are. Without sectors it draws a blank wheel. */
export function WheelSectors({ sectors, radius, outlineWidth }: WheelSectorsProps): ReactNode {
  const pathsByColor = new Map<string, string>();
  for (const { color, startAngle, endAngle } of sectors.length > 0 ? sectors : BLANK_SECTORS) {
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + createSectorPath(radius, startAngle, endAngle));
  }
  const outlineProps = getOutlineProps(
    outlineWidth * Math.min(1, FULL_OUTLINE_SECTOR_COUNT / sectors.length) ** 2,
  );
  return Array.from(pathsByColor, ([color, path]) => (
    <Path key={color} d={path} fill={color} {...outlineProps} />
  ));
}
