import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Rect } from 'react-native-svg';
import { Lever } from './Lever';
import { PrizeWheel } from './PrizeWheel';
import { MAX_STAGE_SCALE, STAGE_HEIGHT, STAGE_WIDTH } from './stageLayout';
import type { SpinState } from './useWheelMotion';
import { AppText } from '../../../ui/AppText';
import { ArtLayer, getBoundsStyle } from '../../../ui/art/ArtLayer';
import { getOutlineProps } from '../../../ui/art/outline';
import { useLayoutSize } from '../../../ui/hooks/useLayoutSize';
import { Mascot } from '../../../ui/mascot/Mascot';
import type { PoseName } from '../../../ui/mascot/poses';
import { ILLUSTRATION_COLORS } from '../../../ui/theme/colors';
import { RADII, SPACING } from '../../../ui/theme/layout';
import { createStylesHook } from '../../../ui/theme/theme';

const { black, green, yellow, cream, tan } = ILLUSTRATION_COLORS;

const FLOOR_HEIGHT = 37;
const STAND_BOUNDS = { x: 94, y: 336, width: 216, height: 184 };
const SIGN_BOUNDS = { x: 139, y: 398, width: 126, height: 76 };
const SIGN_FONT_SIZE = 16;
const SIGN_LINE_HEIGHT = 23;
const MASCOT_BOUNDS = { x: 0, y: 376, width: 138, height: 143 };
const BACKDROP_BOUNDS = { x: -55, y: 150, width: 500, height: 500 };

type WheelStageProps = SpinState & {
  message: string;
  pose: PoseName;
  isLeverEnabled: boolean;
  onPull: () => void;
};

export function WheelStage({
  message,
  pose,
  isLeverEnabled,
  onPull,
  ...spinState
}: WheelStageProps): ReactNode {
  const styles = useStyles();
  const { width, height, isMeasured, onLayout } = useLayoutSize();
  const scale = Math.min(width / STAGE_WIDTH, height / STAGE_HEIGHT, MAX_STAGE_SCALE);
  const stageSize = { width: STAGE_WIDTH * scale, height: STAGE_HEIGHT * scale };

  return (
    <View style={[styles.container, !isMeasured && styles.unmeasured]} onLayout={onLayout}>
      <View style={[styles.layer, stageSize]}>
        <View style={[styles.backdrop, getBoundsStyle(BACKDROP_BOUNDS, scale)]} />
      </View>
      <View style={[styles.floor, { height: FLOOR_HEIGHT * scale }]} />
      <View style={[styles.layer, stageSize]}>
        <Lever
          scale={scale}
          isEnabled={isLeverEnabled}
          isInUse={spinState.pickedSegment !== undefined}
          onPull={onPull}
        />
        <ArtLayer bounds={STAND_BOUNDS} scale={scale}>
          <Path d="M130 340H274L298 504H106Z" fill={green} {...getOutlineProps(4)} />
          <Rect x={98} y={498} width={208} height={18} rx={7} fill={yellow} {...getOutlineProps(3.5)} />
          <Rect x={134} y={398} width={136} height={76} rx={12} fill={cream} {...getOutlineProps(3.5)} />
        </ArtLayer>
        <View style={[styles.sign, getBoundsStyle(SIGN_BOUNDS, scale)]}>
          <AppText
            variant="heading"
            color="onAccent"
            align="center"
            aria-live="polite"
            maxFontSizeMultiplier={1}
            style={{ fontSize: SIGN_FONT_SIZE * scale, lineHeight: SIGN_LINE_HEIGHT * scale }}
          >
            {message}
          </AppText>
        </View>
        <PrizeWheel {...spinState} scale={scale} />
        <View style={getBoundsStyle(MASCOT_BOUNDS, scale)}>
          <Mascot
            pose={pose}
            width={MASCOT_BOUNDS.width * scale}
            hasBackdrop={false}
            isPropellerTurning={spinState.isSpinning}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, alignItems: 'center', overflow: 'hidden', marginTop: SPACING.xs },
  unmeasured: { opacity: 0 },
  layer: { position: 'absolute', bottom: 0 },
  backdrop: { borderRadius: RADII.pill, backgroundColor: colors.mascotBackdrop },
  floor: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 3,
    borderBottomWidth: 3,
    borderColor: black,
    backgroundColor: tan,
  },
  sign: { justifyContent: 'center' },
}));
