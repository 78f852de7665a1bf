import { type ReactNode, useState } from 'react';
import { SavedSetupRow } from './SavedSetupRow';
import { AppScreen } from '../../components/AppScreen';
import { BackButton } from '../../components/BackButton';
import { NameSheet } from '../../components/NameSheet';
import { StarterSetRows } from '../../components/StarterSetSheet';
import { createUniqueNameSchema, sortByName } from '../../domain/names';
import type { Setup } from '../../domain/schema/activity';
import { useActions, useDocumentField } from '../../store/StoreProvider';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';

export function SetupsScreen(): ReactNode {
  const actions = useActions();
  const setups = sortByName(useDocumentField('setups'));
  const [isCreating, setIsCreating] = useState(false);

  return (
    <AppScreen
      header={<ScreenHeader title="Setups" leading={<BackButton />} />}
      footer={<Button label="Create from current wheel" icon="plus" onPress={() => setIsCreating(true)} />}
    >
      {setups.length === 0 && (
        <EmptyState
          title="No setups yet"
          description="Save a wheel for mornings, workouts or study, and load it in two taps."
        />
      )}
      <SetupSection title="Favorites" setups={setups.filter((setup) => setup.favorite)} />
      <SetupSection
        title={setups.some((setup) => setup.favorite) ? 'Others' : 'Saved'}
        setups={setups.filter((setup) => !setup.favorite)}
      />
      <SectionHeader title="Starter sets" />
      <StarterSetRows />
      {isCreating && (
        <NameSheet
          title="New setup"
          fieldLabel="Setup name"
          submitLabel="Create setup"
          schema={createUniqueNameSchema(setups)}
          onSubmit={actions.addSetupFromWheel}
          onClose={() => setIsCreating(false)}
        />
      )}
    </AppScreen>
  );
}

function SetupSection({ title, setups }: { title: string; setups: readonly Setup[] }): ReactNode {
  if (setups.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      {setups.map((setup) => (
        <SavedSetupRow key={setup.id} setup={setup} />
      ))}
    </>
  );
}
