import { type ComponentProps, type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Stack';
import { FieldError } from './FieldError';
import { OUTLINE_WIDTH, RADII, SPACING } from '../theme/layout';
import { createStylesHook, useColors } from '../theme/theme';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../theme/typography';

type TextFieldProps = Omit<ComponentProps<typeof TextInput>, 'style' | 'onFocus' | 'onBlur'> & {
  /** The accessible name. */
  label: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
};

export function TextField({ label, error, icon, trailing, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      <View style={[styles.field, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.dangerText },
  input: {
    ...TEXT_STYLES.input,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { height: 168, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
