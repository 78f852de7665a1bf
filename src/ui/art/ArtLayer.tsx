import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import type { Point } from './geometry';

/** A rectangle in the units of a drawing. */
export type ArtBounds = { x: number; y: number; width: number; height: number };

export function getSquareBounds(radius: number): ArtBounds {
  return { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius };
}

export function getBoundsStyle({ x, y, width, height }: ArtBounds, scale: number): ViewStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}

type ArtLayerProps = {
  bounds: ArtBounds;
  /** Points per drawing unit. */
  scale: number;
  /** The center of rotation and scaling, inside `bounds`. The default is the center of `bounds`. */
  pivot?: Point;
  style?: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
};

/** One movable part of a drawing. A view transform animates on the UI thread without redrawing the SVG. */
export function ArtLayer({ bounds, scale, pivot, style, children }: ArtLayerProps): ReactNode {
  const { x, y, width, height } = bounds;
  const transformOrigin =
    pivot && `${Math.round((pivot.x - x) * scale)}px ${Math.round((pivot.y - y) * scale)}px`;
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.layer,
        getBoundsStyle(bounds, scale),
        transformOrigin !== undefined && { transformOrigin },
        style,
      ]}
    >
      <Svg width={width * scale} height={height * scale} viewBox={`${x} ${y} ${width} ${height}`}>
        {children}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
