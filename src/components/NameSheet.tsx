import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../ui/controls/Button';
import { TextField } from '../ui/controls/TextField';
import { Sheet } from '../ui/overlay/Sheet';
import { DURATIONS } from '../ui/theme/motion';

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
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(z.object({ name: schema })),
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'name' });

  // The keyboard opens after the sheet has, so that the two do not move it at once.
  useEffect(() => {
    const timer = setTimeout(() => setFocus('name'), DURATIONS.sheetEntrance);
    return () => clearTimeout(timer);
  }, [setFocus]);
  const submitName = handleSubmit(({ name }) => {
    onClose();
    onSubmit(name);
  });

  return (
    <>
      <TextField
        label={fieldLabel}
        placeholder={fieldLabel}
        ref={ref}
        value={value}
        error={fieldState.error?.message}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={onChange}
        onSubmitEditing={() => submitName()}
      />
      {children}
      <Button label={submitLabel} onPress={submitName} />
    </>
  );
}
