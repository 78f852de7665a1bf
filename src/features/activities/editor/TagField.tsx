import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { NameSheet } from '../../../components/NameSheet';
import { type ActivityForm, TAG_LIMIT_MESSAGE } from '../../../domain/activities/activityForm';
import { toggleValue } from '../../../domain/collections';
import { MAX_TAGS_PER_ACTIVITY } from '../../../domain/limits';
import { getNameKey, listNames, nameInputSchema } from '../../../domain/names';
import { useDocumentField } from '../../../store/StoreProvider';
import { Chip } from '../../../ui/controls/Chip';
import { ChipGroup } from '../../../ui/controls/ChipGroup';
import { FieldError } from '../../../ui/controls/FieldError';
import { SectionHeader } from '../../../ui/rows/SectionHeader';

export function TagField({ control }: { control: Control<ActivityForm> }): ReactNode {
  const tags = useDocumentField('tags');
  const { field } = useController({ control, name: 'tagNames' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isLimitShown, setIsLimitShown] = useState(false);
  const names = listNames(tags, field.value);
  const isFull = field.value.length >= MAX_TAGS_PER_ACTIVITY;

  function toggleTag(name: string): void {
    const isRefused = isFull && !field.value.includes(name);
    setIsLimitShown(isRefused);
    if (!isRefused) field.onChange(toggleValue(field.value, name));
  }

  function addTag(typedName: string): void {
    const name = names.find((otherName) => getNameKey(otherName) === getNameKey(typedName)) ?? typedName;
    if (!field.value.includes(name)) toggleTag(name);
  }

  return (
    <>
      <SectionHeader title="Tags" detail={`${field.value.length}/${MAX_TAGS_PER_ACTIVITY}`} />
      <FieldError message={isLimitShown ? TAG_LIMIT_MESSAGE : undefined} />
      <ChipGroup>
        {names.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            isSelected={field.value.includes(name)}
            onPress={() => toggleTag(name)}
          />
        ))}
        <Chip label="New" accessibleName="New tag" icon="plus" onPress={() => setIsSheetOpen(true)} />
      </ChipGroup>
      {isSheetOpen && (
        <NameSheet
          title="New tag"
          fieldLabel="Tag name"
          submitLabel="Add tag"
          schema={nameInputSchema.refine(() => !isFull, TAG_LIMIT_MESSAGE)}
          onSubmit={addTag}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
