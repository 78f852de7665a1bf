import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { getLabelLayout, LABEL_GAP, LABEL_OUTER_RADIUS } from './labelLayout';
import { DISC_RADIUS } from './stageLayout';
import { FULL_TURN_DEGREES, type WheelSegment } from '../../../domain/wheel/segments';
import { AppText } from '../../../ui/AppText';
import { getBoundsStyle, getSquareBounds } from '../../../ui/art/ArtLayer';
import { createSectorPath } from '../../../ui/art/geometry';
import { getLineProps } from '../../../ui/art/outline';
import { WheelSectors } from '../../../ui/art/WheelSectors';
import { Icon, resolveIconName } from '../../../ui/Icon';
import { ILLUSTRATION_COLORS } from '../../../ui/theme/colors';

const BOUNDS = getSquareBounds(DISC_RADIUS + 3);
const VIEW_BOX = `${BOUNDS.x} ${BOUNDS.y} ${BOUNDS.width} ${BOUNDS.height}`;

type WheelDiscProps = {
  segments: readonly WheelSegment[];
  highlightedSegment: WheelSegment | undefined;
  rotation: SharedValue<number>;
  scale: number;
};

/** The part that turns: the segments and their labels. */
export function WheelDisc({ segments, highlightedSegment, rotation, scale }: WheelDiscProps): ReactNode {
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
  const svgProps = { width: BOUNDS.width * scale, height: BOUNDS.height * scale, viewBox: VIEW_BOX };
  return (
    <Animated.View
      testID="wheel-disc"
      aria-hidden
      style={[getBoundsStyle(BOUNDS, scale), styles.disc, rotationStyle]}
    >
      <Svg {...svgProps}>
        <WheelSectors sectors={segments} radius={DISC_RADIUS} outlineWidth={2.5} />
        <Circle r={DISC_RADIUS} {...getLineProps(4)} />
      </Svg>
      {segments.map((segment) => (
        <SegmentLabel key={segment.activity.id} segment={segment} scale={scale} />
      ))}
      {highlightedSegment && segments.length > 1 && (
        <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
          <Svg {...svgProps}>
            <Path
              d={createSectorPath(
                DISC_RADIUS,
                highlightedSegment.endAngle,
                highlightedSegment.startAngle + FULL_TURN_DEGREES,
              )}
              fill={ILLUSTRATION_COLORS.black}
              opacity={0.38}
            />
          </Svg>
        </Animated.View>
      )}
    </Animated.View>
  );
}

/** Uses a text view, which ellipsizes at whole characters; SVG text breaks Arabic on Android. */
function SegmentLabel({
  segment: { activity, startAngle, endAngle },
  scale,
}: {
  segment: WheelSegment;
  scale: number;
}): ReactNode {
  const layout = getLabelLayout(endAngle - startAngle);
  if (!layout) return null;

  const { iconSize, text } = layout;
  const width = LABEL_OUTER_RADIUS * scale;
  const transform = [{ rotate: `${(startAngle + endAngle) / 2 - 90}deg` }, { translateX: width / 2 }];
  return (
    <View style={[styles.label, { width, gap: LABEL_GAP * scale, transform }]}>
      {text && (
        <AppText
          variant="button"
          color="onAccent"
          align="right"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={{
            width: text.width * scale,
            fontSize: text.fontSize * scale,
            lineHeight: text.lineHeight * scale,
          }}
        >
          {activity.name}
        </AppText>
      )}
      <View style={styles.icon}>
        <Icon name={resolveIconName(activity.icon)} size={iconSize * scale} color="onAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
  label: { position: 'absolute', flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  icon: { transform: [{ rotate: '90deg' }] },
});
