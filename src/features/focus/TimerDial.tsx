import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useFormatTime } from '../../components/useFormatTime';
import { useRemainingSeconds } from '../../components/useSessionValue';
import { toLocalDateTime } from '../../domain/dates/localTime';
import { MILLISECONDS_PER_SECOND } from '../../domain/dates/timeOfDay';
import { getEndTimestamp, getSessionMilliseconds } from '../../domain/focus/countdown';
import { formatCountdown } from '../../domain/format/quantities';
import type { FocusSession } from '../../domain/schema/history';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../../ui/AppText';
import { createArcPath, createPolylinePath, getPolarPoint, listAngles } from '../../ui/art/geometry';
import { getLineProps, getOutlineProps } from '../../ui/art/outline';
import { ILLUSTRATION_COLORS } from '../../ui/theme/colors';
import { useColors } from '../../ui/theme/theme';
import { TEXT_STYLES } from '../../ui/theme/typography';

const { cream, darkCream, gray, mutedText } = ILLUSTRATION_COLORS;

const VIEW_SIZE = 316;
const RING_RADIUS = 127;
const HOUR_MARKS_PATH = listAngles(12)
  .map((angle) => createPolylinePath([getPolarPoint(98, angle), getPolarPoint(105, angle)]))
  .join('');
/** "1:00:00" needs smaller digits than "59:59". */
const LONG_COUNTDOWN_SCALE = 0.76;

/** The only part of the screen that renders each second. */
export function TimerDial({
  session,
  color,
  size,
}: {
  session: FocusSession;
  color: string;
  size: number;
}): ReactNode {
  const { shadow } = useColors();
  const remainingSeconds = useRemainingSeconds(session);
  const countdownText = formatCountdown(remainingSeconds);
  const ringPath = createArcPath(
    RING_RADIUS,
    0,
    (360 * remainingSeconds * MILLISECONDS_PER_SECOND) / getSessionMilliseconds(session),
  );
  const textScale = (size / VIEW_SIZE) * (countdownText.length > 5 ? LONG_COUNTDOWN_SCALE : 1);

  return (
    <View
      accessible
      role="timer"
      aria-label="Time left"
      aria-valuetext={countdownText}
      style={{ width: size, height: size }}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`${-VIEW_SIZE / 2} ${-VIEW_SIZE / 2} ${VIEW_SIZE} ${VIEW_SIZE}`}
      >
        <Circle cy={6} r={152} fill={shadow} />
        <Circle r={150} fill={cream} {...getOutlineProps(4)} />
        <Circle r={RING_RADIUS} {...getLineProps(22, darkCream)} />
        <Path d={HOUR_MARKS_PATH} {...getLineProps(3, gray)} />
        {remainingSeconds > 0 && (
          <>
            <Path d={ringPath} {...getLineProps(26)} />
            <Path d={ringPath} {...getLineProps(20, color)} />
          </>
        )}
      </Svg>
      <View style={styles.readout}>
        <AppText
          variant="timer"
          color="onAccent"
          style={{
            fontSize: TEXT_STYLES.timer.fontSize * textScale,
            lineHeight: TEXT_STYLES.timer.lineHeight * textScale,
          }}
        >
          {countdownText}
        </AppText>
        <TimerCaption session={session} isFinished={remainingSeconds === 0} />
      </View>
    </View>
  );
}

function TimerCaption({ session, isFinished }: { session: FocusSession; isFinished: boolean }): ReactNode {
  const { clock } = useServices();
  const formatTime = useFormatTime();

  function getCaption(): string {
    const endTimestamp = getEndTimestamp(session);
    if (isFinished) return 'Time’s up!';
    return endTimestamp === null
      ? 'Paused'
      : `ends at ${formatTime(toLocalDateTime(endTimestamp, clock.getTimeZone()).minuteOfDay)}`;
  }

  return (
    <AppText variant="smallLabel" maxFontSizeMultiplier={1.1} style={styles.caption}>
      {getCaption()}
    </AppText>
  );
}

const styles = StyleSheet.create({
  readout: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  caption: { color: mutedText },
});
