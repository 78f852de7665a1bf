import type { ReactNode } from 'react';
import { ActivityPicker } from '../../components/ActivityPicker';
import { ActivityTile } from '../../components/ActivityTile';
import { AppScreen } from '../../components/AppScreen';
import { BackButton } from '../../components/BackButton';
import { StepperRow } from '../../components/StepperRow';
import { findById, removeValue, toggleValue } from '../../domain/collections';
import { formatSessionLength, joinDetails } from '../../domain/format/quantities';
import { RANGES } from '../../domain/limits';
import type { Activity, Setup } from '../../domain/schema/activity';
import { getSetupActivities } from '../../domain/setups/setups';
import type { StackScreenProps } from '../../navigation/routes';
import { useActions, useDocumentField } from '../../store/StoreProvider';
import { Checkmark } from '../../ui/controls/Checkmark';
import { Chip } from '../../ui/controls/Chip';
import { ListRow } from '../../ui/rows/ListRow';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';
import { Row } from '../../ui/Stack';

/** Each change is stored at once. */
export function SetupEditorScreen({ route }: StackScreenProps<'SetupEditor'>): ReactNode {
  const actions = useActions();
  const activities = useDocumentField('activities');
  const setup = findById(useDocumentField('setups'), route.params.setupId);

  return (
    <AppScreen layout="fixed" header={<ScreenHeader title={setup?.name} leading={<BackButton />} />}>
      {setup && (
        <ActivityPicker
          header={
            <>
              <StepperRow
                title="Daily limit"
                subtitle="Finished spins a day"
                value={setup.dailyLimit}
                range={RANGES.dailyLimit}
                onChange={(dailyLimit) => actions.updateSetup(setup.id, { dailyLimit })}
              />
              <SectionHeader
                title="Activities"
                detail={`${getSetupActivities(activities, setup).length} chosen`}
              />
            </>
          }
          renderRow={(activity) => <MemberRow setup={setup} activity={activity} />}
        />
      )}
    </AppScreen>
  );
}

function MemberRow({ setup, activity }: { setup: Setup; activity: Activity }): ReactNode {
  const { updateSetup } = useActions();
  const isMember = setup.activityIds.includes(activity.id);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isMember}
      title={activity.name}
      subtitle={joinDetails([formatSessionLength(activity), !activity.onWheel && 'off the wheel'])}
      status={activity.required ? { text: 'Always required', color: 'dangerText' } : undefined}
      leading={
        <Row gap="sm">
          <Checkmark isChecked={isMember} />
          <ActivityTile activity={activity} />
        </Row>
      }
      controls={
        isMember &&
        !activity.required && (
          <Chip
            role="checkbox"
            label="Required"
            accessibleName={`Required: ${activity.name}`}
            maxFontScale={1.2}
            isSelected={setup.requiredIds.includes(activity.id)}
            onPress={() =>
              updateSetup(setup.id, { requiredIds: toggleValue(setup.requiredIds, activity.id) })
            }
          />
        )
      }
      onPress={() =>
        updateSetup(setup.id, {
          activityIds: toggleValue(setup.activityIds, activity.id),
          requiredIds: removeValue(setup.requiredIds, activity.id),
        })
      }
    />
  );
}
