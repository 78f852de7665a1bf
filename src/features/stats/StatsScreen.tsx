import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CategoryMinutes } from './CategoryMinutes';
import { CompletionChart } from './CompletionChart';
import { Patterns, Rankings } from './Patterns';
import { StreakCard } from './StreakCard';
import { AppScreen } from '../../components/AppScreen';
import { useAppState } from '../../store/StoreProvider';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';

export function StatsScreen(): ReactNode {
  const navigation = useNavigation();
  const hasCompletions = useAppState((state) => state.document.completions.length > 0);
  const hasStreak = useAppState((state) => state.document.streak.best > 0);
  return (
    <AppScreen
      header={
        <ScreenHeader title="Stats">
          <Button
            label="History"
            icon="calendar-month"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('History')}
          />
        </ScreenHeader>
      }
    >
      {(hasCompletions || hasStreak) && <StreakCard />}
      {hasCompletions ? (
        <>
          <CompletionChart />
          <CategoryMinutes />
          <Patterns />
          <Rankings />
        </>
      ) : (
        <EmptyState
          title="Finish your first spin to see stats"
          description="Your streak, your time and your habits will show up here."
        >
          <Button label="Go to the wheel" onPress={() => navigation.navigate('Tabs', { screen: 'Wheel' })} />
        </EmptyState>
      )}
    </AppScreen>
  );
}
