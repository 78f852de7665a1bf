import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../ui/controls/Button';
import { TextField } from '../ui/controls/TextField';
import { Sheet } from '../ui/overlay/Sheet';

type NameFormProps = {
  fieldLabel: string;
  submitLabel: string;
  initialName?: string;
  schema: z.ZodType<string, string>;
  onSubmit: (name: string) => void;
  onClose: () => void;
  /** Further fields, between the name and the button. */
  children?: ReactNode;
};

export function NameSheet({ title, ...formProps }: NameFormProps & { title: string }): ReactNode {
  return (
    <Sheet title={title} onClose={formProps.onClose}>
      <NameForm {...formProps} />
    </Sheet>
  );
}

function NameForm({
  fieldLabel,
  submitLabel,
  initialName = '',
  schema,
  onSubmit,
  onClose,
  children,
}: NameFormProps): ReactNode {
  const { control, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(z.object({ name: schema })),
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const submitName = handleSubmit(({ name }) => {
    onClose();
    onSubmit(name);
  });

  return (
    <>
      <TextField
        label={fieldLabel}
        placeholder={fieldLabel}
        value={field.value}
        error={fieldState.error?.message}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={field.onChange}
        onSubmitEditing={() => submitName()}
      />
      {children}
      <Button label={submitLabel} onPress={submitName} />
    </>
  );
}
