import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FocusControls } from './FocusControls';
import { TimerDial } from './TimerDial';
import { ActivityTile } from '../../components/ActivityTile';
import { AppScreen } from '../../components/AppScreen';
import { BackButton } from '../../components/BackButton';
import { useActivity } from '../../components/useActivity';
import { useIsSessionFinished, useSessionValue } from '../../components/useSessionValue';
import { getCurrentBlockNumber } from '../../domain/focus/countdown';
import type { Activity } from '../../domain/schema/activity';
import type { FocusSession } from '../../domain/schema/history';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useDocumentField } from '../../store/StoreProvider';
import { AppText } from '../../ui/AppText';
import { useIsCompactWindow } from '../../ui/hooks/useIsCompactWindow';
import { Mascot } from '../../ui/mascot/Mascot';
import { Column, Row } from '../../ui/Stack';
import { MIN_TOUCH_TARGET, SCREEN_GUTTER, SPACING } from '../../ui/theme/layout';

const MAX_DIAL_SIZE = 460;
/** A longer name gets the smaller type. */
const MAX_LARGE_NAME_LENGTH = 11;

export function FocusScreen({ navigation }: StackScreenProps<'Focus'>): ReactNode {
  const session = useDocumentField('focusSession');
  const activity = useActivity(session?.activityId);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!session && isFocused) navigation.goBack();
  }, [session, isFocused, navigation]);

  if (!session || !activity) return <AppScreen hasSunburst>{null}</AppScreen>;
  return <ActiveSession session={session} activity={activity} />;
}

function ActiveSession({ session, activity }: { session: FocusSession; activity: Activity }): ReactNode {
  const { keepAwake } = useServices();
  const { width, height } = useWindowDimensions();
  const isCompact = useIsCompactWindow();
  const isFinished = useIsSessionFinished(session);
  const blockNumber = useSessionValue(session, getCurrentBlockNumber);
  const isRunning = session.pausedAt === null && !isFinished;

  useEffect(() => (isRunning ? keepAwake.acquireWakeLock() : undefined), [isRunning, keepAwake]);

  return (
    <AppScreen
      hasSunburst
      header={
        <Row align="flex-start" style={styles.header}>
          <BackButton variant="minimize" />
          <Column flex={1} gap="xs" align="center">
            {!isCompact && <ActivityTile activity={activity} size={52} />}
            <AppText
              role="heading"
              variant={activity.name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={1.15}
            >
              {activity.name}
            </AppText>
            <AppText color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
              {session.blockCount > 1
                ? `Block ${blockNumber} of ${session.blockCount}`
                : `${session.blockMinutes}-minute block`}
            </AppText>
          </Column>
        </Row>
      }
      footer={
        <FocusControls
          activityName={activity.name}
          isPaused={session.pausedAt !== null}
          isFinished={isFinished}
        />
      }
    >
      <Column gap="xs" align="center" justify="space-evenly" style={styles.content}>
        <TimerDial
          session={session}
          color={activity.color}
          size={Math.min(width - 2 * SCREEN_GUTTER, height * 0.36, MAX_DIAL_SIZE)}
        />
        <Mascot
          pose={isFinished ? 'cheering' : 'marching'}
          width={height * (isCompact ? 0.15 : 0.19)}
          isAnimated={session.pausedAt === null}
        />
      </Column>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: SPACING.sm,
    paddingLeft: SCREEN_GUTTER,
    paddingRight: SCREEN_GUTTER + MIN_TOUCH_TARGET,
  },
  content: { flexGrow: 1, paddingTop: SPACING.sm },
});
