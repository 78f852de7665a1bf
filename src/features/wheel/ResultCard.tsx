import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityTile } from '../../components/ActivityTile';
import { findById } from '../../domain/collections';
import { formatSessionLength, joinDetails } from '../../domain/format/quantities';
import type { Activity } from '../../domain/schema/activity';
import { countRemainingRespins } from '../../domain/wheel/spins';
import { useActions, useAppState } from '../../store/StoreProvider';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/controls/Button';
import { useAnnouncement } from '../../ui/hooks/useAnnouncement';
import { BottomCard } from '../../ui/overlay/BottomCard';
import { Column, Row } from '../../ui/Stack';

/** A longer name gets the smaller type. */
const MAX_LARGE_NAME_LENGTH = 11;

type ResultCardProps = { activity: Activity; hasEligibleActivity: boolean };

export function ResultCard({ activity, hasEligibleActivity }: ResultCardProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const actions = useActions();
  const categoryName = useAppState((state) => findById(state.document.categories, activity.categoryId)?.name);
  const respinCount = useAppState((state) => countRemainingRespins(state.document.spins));
  useAnnouncement(`The wheel says ${activity.name}`);

  function startActivity(): void {
    actions.startResult();
    navigation.navigate('Focus');
  }

  function excludeActivity(): void {
    actions.runWithUndo(`${activity.name} is back tomorrow`, () => actions.excludeActivityToday(activity.id));
  }

  function skipActivity(): void {
    actions.skipResult();
    actions.showMessage({
      text: `Skipped ${activity.name}`,
      action: { label: 'Not today', onPress: excludeActivity },
    });
  }

  if (!isFocused) return null;
  return (
    <BottomCard label="Result">
      <Row gap="lg" accessible>
        <ActivityTile activity={activity} size={68} />
        <Column flex={1}>
          <AppText variant="overline" color="textMuted" maxFontSizeMultiplier={1.3}>
            The wheel says
          </AppText>
          <AppText
            role="heading"
            variant={activity.name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
            maxFontSizeMultiplier={1.2}
          >
            {activity.name}
          </AppText>
          <AppText color="textMuted" maxFontSizeMultiplier={1.4}>
            {joinDetails([formatSessionLength(activity), categoryName])}
          </AppText>
        </Column>
      </Row>
      <Column gap="sm">
        <Button label="Start" icon="play" onPress={startActivity} />
        <Row gap="sm" wrap>
          <Button label="Skip" variant="secondary" isFlexible onPress={skipActivity} />
          {respinCount > 0 && hasEligibleActivity && (
            <Button
              label={`Respin · ${respinCount} left`}
              variant="secondary"
              icon="refresh"
              isFlexible
              onPress={actions.respinWheel}
            />
          )}
        </Row>
      </Column>
    </BottomCard>
  );
}
