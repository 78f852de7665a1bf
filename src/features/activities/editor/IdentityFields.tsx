import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import type { ActivityForm } from '../../../domain/activities/activityForm';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { countCharacters } from '../../../domain/names';
import { AppText } from '../../../ui/AppText';
import { PressableScale } from '../../../ui/controls/PressableScale';
import { TextField } from '../../../ui/controls/TextField';
import { IconTile } from '../../../ui/IconTile';
import { Column, Row } from '../../../ui/Stack';
import { ColorPicker } from '../ColorPicker';
import { IconPickerSheet } from './IconPickerSheet';

type IdentityFieldsProps = { control: Control<ActivityForm>; autoFocus: boolean; onSubmit: () => void };

/** The name, icon and color. */
export function IdentityFields({ control, autoFocus, onSubmit }: IdentityFieldsProps): ReactNode {
  const {
    field: { ref: nameRef, value: name, onChange: setName },
    fieldState,
  } = useController({ control, name: 'name' });
  const { field: icon } = useController({ control, name: 'icon' });
  const { field: color } = useController({ control, name: 'color' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const characterCount = countCharacters(name);

  return (
    <Column gap="sm">
      <Row gap="md" align="flex-start">
        <PressableScale label="Choose icon" onPress={() => setIsPickerOpen(true)}>
          <IconTile icon={icon.value} color={color.value} size={54} />
        </PressableScale>
        <Column flex={1}>
          <TextField
            ref={nameRef}
            label="Name"
            placeholder="Name"
            value={name}
            error={fieldState.error?.message}
            autoFocus={autoFocus}
            returnKeyType="done"
            onChangeText={setName}
            onSubmitEditing={autoFocus ? () => onSubmit() : undefined}
            trailing={
              <AppText
                variant="caption"
                color={characterCount > MAX_NAME_LENGTH ? 'dangerText' : 'textMuted'}
                maxFontSizeMultiplier={1.2}
              >
                {`${characterCount}/${MAX_NAME_LENGTH}`}
              </AppText>
            }
          />
        </Column>
      </Row>
      <ColorPicker value={color.value} onChange={color.onChange} />
      {isPickerOpen && (
        <IconPickerSheet
          value={icon.value}
          color={color.value}
          onChange={icon.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
