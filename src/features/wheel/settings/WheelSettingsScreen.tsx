import type { ReactNode } from 'react';
import { OddsRow, sortOddsEntries } from './OddsRow';
import { WheelOptions } from './WheelOptions';
import { AppScreen } from '../../../components/AppScreen';
import { BackButton } from '../../../components/BackButton';
import { evaluateWheel } from '../../../domain/wheel/eligibility';
import { useDocument, useToday } from '../../../store/StoreProvider';
import { ScreenHeader } from '../../../ui/screen/ScreenHeader';
import { VirtualList } from '../../../ui/screen/VirtualList';

export function WheelSettingsScreen(): ReactNode {
  const { entries, totalWeight } = evaluateWheel(useDocument(), useToday());
  const oddsEntries = sortOddsEntries(entries);
  return (
    <AppScreen layout="fixed" header={<ScreenHeader title="Wheel settings" leading={<BackButton />} />}>
      <VirtualList
        data={oddsEntries}
        keyExtractor={({ activity }) => activity.id}
        renderItem={({ item }) => <OddsRow entry={item} totalWeight={totalWeight} />}
        ListHeaderComponent={<WheelOptions hasActivities={oddsEntries.length > 0} />}
      />
    </AppScreen>
  );
}
