import type { ReactNode } from 'react';
import { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import { Glove, Shoe } from './extremities';
import type { Limb } from './poses';
import { type ArtBounds, ArtLayer } from '../art/ArtLayer';
import { getLineProps } from '../art/outline';

type MascotLimbProps = { limb: Limb; bounds: ArtBounds; scale: number; phase: SharedValue<number> };

export function MascotLimb({ limb, bounds, scale, phase }: MascotLimbProps): ReactNode {
  const { joint, curve, extremity, extremityTransform, swingAngle } = limb;
  const swingStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${swingAngle * Math.sin(phase.get() * 2 * Math.PI)}deg` }],
  }));
  return (
    <ArtLayer bounds={bounds} scale={scale} pivot={joint} style={swingStyle}>
      <Path d={`M${joint.x} ${joint.y}${curve}`} {...getLineProps(9)} />
      <G transform={extremityTransform}>
        {extremity === 'shoe' ? <Shoe /> : <Glove isOpen={extremity === 'open-glove'} />}
      </G>
    </ArtLayer>
  );
}
