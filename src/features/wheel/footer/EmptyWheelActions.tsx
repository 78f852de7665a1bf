import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StarterSetSheet } from '../../../components/StarterSetSheet';
import type { EmptyWheelReason } from '../../../domain/wheel/eligibility';
import { useActions, useDocumentField } from '../../../store/StoreProvider';
import { Button } from '../../../ui/controls/Button';
import { TextButton } from '../../../ui/controls/TextButton';

/** The next step for each reason that disables the lever. */
export function EmptyWheelActions({ reason }: { reason: EmptyWheelReason }): ReactNode {
  const navigation = useNavigation();
  const actions = useActions();
  switch (reason) {
    case 'no-activities':
      return <AddActivityActions />;
    case 'no-filter-match':
      return (
        <Button label="Clear filter" icon="filter-off-outline" onPress={() => actions.setWheelFilter(null)} />
      );
    case 'daily-limit':
    case 'all-done':
      return (
        <Button
          label="Open Wheel settings"
          variant="secondary"
          icon="tune-variant"
          isCompact
          onPress={() => navigation.navigate('WheelSettings')}
        />
      );
  }
}

function AddActivityActions(): ReactNode {
  const navigation = useNavigation();
  const activities = useDocumentField('activities');
  const { activeSetupId } = useDocumentField('settings');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openActivityList(): void {
    if (activeSetupId === null) navigation.navigate('Tabs', { screen: 'Activities' });
    else navigation.navigate('SetupEditor', { setupId: activeSetupId });
  }

  if (activities.some((activity) => !activity.archived))
    return <Button label="Choose activities" icon="format-list-checks" onPress={openActivityList} />;
  return (
    <View>
      <Button
        label={activities.length === 0 ? 'Add your first activity' : 'Add an activity'}
        icon="plus"
        onPress={() => navigation.navigate('ActivityEditor')}
      />
      <TextButton label="Try a starter set" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <StarterSetSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
