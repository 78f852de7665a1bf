import type { ReactNode } from 'react';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

type SearchFieldProps = {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  return (
    <TextField
      label={label}
      placeholder="Search"
      icon="magnify"
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            label="Clear search"
            icon="close-circle"
            variant="plain"
            color="textMuted"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
