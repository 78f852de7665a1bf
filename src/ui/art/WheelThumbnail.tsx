import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getOutlineProps } from './outline';
import { type Sector, WheelSectors } from './WheelSectors';
import { ILLUSTRATION_COLORS } from '../theme/colors';

export function WheelThumbnail({
  sectors,
  size = 48,
}: {
  sectors: readonly Sector[];
  size?: number;
}): ReactNode {
  const outlineWidth = size > 60 ? 2 : 3.5;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={47} fill={ILLUSTRATION_COLORS.red} {...getOutlineProps(outlineWidth)} />
        <WheelSectors sectors={sectors} radius={38} outlineWidth={outlineWidth * 0.7} />
        <Circle r={38} fill="none" {...getOutlineProps(outlineWidth * 0.7)} />
        <Circle r={8} fill={ILLUSTRATION_COLORS.cream} {...getOutlineProps(outlineWidth * 0.7)} />
      </Svg>
    </View>
  );
}
