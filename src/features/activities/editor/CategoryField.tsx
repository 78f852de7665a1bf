import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { NameSheet } from '../../../components/NameSheet';
import type { ActivityForm } from '../../../domain/activities/activityForm';
import { findByName, listNames, nameInputSchema } from '../../../domain/names';
import { useDocumentField } from '../../../store/StoreProvider';
import { Chip } from '../../../ui/controls/Chip';
import { ChipGroup } from '../../../ui/controls/ChipGroup';
import { SectionHeader } from '../../../ui/rows/SectionHeader';

export function CategoryField({ control }: { control: Control<ActivityForm> }): ReactNode {
  const categories = useDocumentField('categories');
  // The name must be unique within its category, so a change here validates it again.
  const { field } = useController({ control, name: 'categoryName', rules: { deps: 'name' } });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SectionHeader title="Category" />
      <ChipGroup>
        {listNames(categories, field.value === null ? [] : [field.value]).map((name) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            isSelected={name === field.value}
            onPress={() => field.onChange(name === field.value ? null : name)}
          />
        ))}
        <Chip label="New" accessibleName="New category" icon="plus" onPress={() => setIsSheetOpen(true)} />
      </ChipGroup>
      {isSheetOpen && (
        <NameSheet
          title="New category"
          fieldLabel="Category name"
          submitLabel="Add category"
          schema={nameInputSchema}
          onSubmit={(name) => field.onChange(findByName(categories, name)?.name ?? name)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
