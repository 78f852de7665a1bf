import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createSectorPath, listAngles } from './geometry';
import { useColors } from '../theme/theme';

const RAY_COUNT = 18;
const RAY_HALF_ANGLE = 5;
/** The center's distance from the top, as a fraction of the window height. */
const CENTER_FRACTION = 0.38;

export function Sunburst(): ReactNode {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const rays = listAngles(RAY_COUNT).map((angle) =>
    createSectorPath(width + height, angle - RAY_HALF_ANGLE, angle + RAY_HALF_ANGLE),
  );
  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height * CENTER_FRACTION} ${width} ${height}`}
      >
        <Path d={rays.join('')} fill={colors.backgroundRay} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
