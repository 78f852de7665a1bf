import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { AppScreen } from '../../../components/AppScreen';
import { BackButton } from '../../../components/BackButton';
import { useFormExit } from '../../../components/useFormExit';
import {
  type ActivityForm,
  createActivityForm,
  createActivityFormSchema,
} from '../../../domain/activities/activityForm';
import { findById } from '../../../domain/collections';
import type { StackScreenProps } from '../../../navigation/routes';
import { useActions, useDocument } from '../../../store/StoreProvider';
import { Button } from '../../../ui/controls/Button';
import { FieldError } from '../../../ui/controls/FieldError';
import { IconButton } from '../../../ui/controls/IconButton';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/rows/ListRow';
import { ScreenHeader } from '../../../ui/screen/ScreenHeader';
import { useActivityRemoval } from '../useActivityRemoval';
import { CategoryField } from './CategoryField';
import { IdentityFields } from './IdentityFields';
import { TimeFields, WheelFields } from './RuleFields';
import { TagField } from './TagField';

export function ActivityEditorScreen({ navigation, route }: StackScreenProps<'ActivityEditor'>): ReactNode {
  const actions = useActions();
  const document = useDocument();
  const { archiveActivity, deleteActivity } = useActivityRemoval();
  // Held in state, so that the screen keeps its content while it animates away after Delete.
  const [activity] = useState(() => findById(document.activities, route.params?.activityId));
  const { control, handleSubmit } = useForm<ActivityForm>({
    defaultValues: createActivityForm(document, activity),
    resolver: zodResolver(createActivityFormSchema(document, activity)),
  });
  const { isDirty, errors } = useFormState({ control });
  const { submitOnce, discardPrompt } = useFormExit(isDirty);
  const hasNumberError = Boolean(errors.blocksPerSession ?? errors.weight ?? errors.dailyMax);

  function closeAfter(runAction: () => void): void {
    submitOnce(() => {
      runAction();
      navigation.goBack();
    });
  }

  const saveActivity = handleSubmit((form) => closeAfter(() => actions.saveActivity(activity?.id, form)));

  return (
    <AppScreen
      header={
        <ScreenHeader
          title={activity ? 'Edit activity' : 'New activity'}
          leading={<BackButton variant="close" />}
        >
          {activity && (
            <IconButton
              label="Delete"
              icon="delete-outline"
              color="dangerText"
              onPress={() => closeAfter(() => deleteActivity(activity))}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <>
          <FieldError message={hasNumberError ? 'One of the numbers is out of range.' : undefined} />
          <Button label="Save" onPress={saveActivity} />
        </>
      }
    >
      <IdentityFields control={control} autoFocus={!activity} onSubmit={saveActivity} />
      <CategoryField control={control} />
      <TimeFields control={control} />
      <WheelFields control={control} activityId={activity?.id} />
      <TagField control={control} />
      {activity && (
        <ListRow
          title="Archive"
          subtitle="Takes it off the wheel and keeps its history"
          leading={<Icon name="archive-outline" size={24} />}
          hasDivider={false}
          onPress={handleSubmit((form) =>
            closeAfter(() => {
              actions.saveActivity(activity.id, form);
              archiveActivity({ ...activity, name: form.name });
            }),
          )}
        />
      )}
      {discardPrompt}
    </AppScreen>
  );
}
