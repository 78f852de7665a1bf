import { type ReactNode, useState } from 'react';
import { TextInput } from 'react-native';
import type { IntegerRange } from '../domain/limits';
import { createIntegerSchema } from '../domain/schema/primitives';
import { IconButton } from '../ui/controls/IconButton';
import { ControlRow } from '../ui/rows/ControlRow';
import { Row } from '../ui/Stack';
import { MIN_TOUCH_TARGET, RADII } from '../ui/theme/layout';
import { createStylesHook, useColors } from '../ui/theme/theme';
import { FONT_FAMILIES, TEXT_STYLES } from '../ui/theme/typography';

/** An upper bound for the average character, to size the field for `zeroLabel`. */
const CHARACTER_WIDTH = 11;

type StepperRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: number;
  range: IntegerRange;
  step?: number;
  /** Shown in place of 0. */
  zeroLabel?: string;
  onChange: (value: number) => void;
  /** Receives a typed value outside `range`. Without it, `onChange` gets the value from before the typing. */
  onInvalidInput?: (value: number) => void;
};

type TypedInput = { text: string; previousValue: number; error: string | undefined };

/** An integer field with minus and plus buttons. Invalid text stays in the field, above its error. */
export function StepperRow({
  title,
  subtitle,
  leading,
  value,
  range,
  step = 1,
  zeroLabel,
  onChange,
  onInvalidInput,
}: StepperRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [typedInput, setTypedInput] = useState<TypedInput | null>(null);

  function applyStep(offset: number): void {
    setTypedInput(null);
    onChange(Math.min(range.max, Math.max(range.min, (Math.round(value) || 0) + offset)));
  }

  function applyText(text: string): void {
    const previousValue = typedInput?.previousValue ?? value;
    const typedValue = Number(text);
    const error = createIntegerSchema(range).safeParse(typedValue).error?.issues[0]?.message;
    setTypedInput({ text, previousValue, error });
    if (!error) onChange(typedValue);
    else if (onInvalidInput) onInvalidInput(typedValue);
    else onChange(previousValue);
  }

  return (
    <ControlRow title={title} subtitle={subtitle} leading={leading} error={typedInput?.error}>
      <Row>
        <IconButton
          label={`Decrease ${title}`}
          icon="minus"
          variant="small"
          isDisabled={value <= range.min}
          onPress={() => applyStep(-step)}
        />
        <TextInput
          aria-label={title}
          value={typedInput?.text ?? (value === 0 && zeroLabel ? '' : String(value))}
          placeholder={zeroLabel}
          placeholderTextColor={colors.textMuted}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={zeroLabel ? 1.15 : 1.5}
          onChangeText={applyText}
          onBlur={() => setTypedInput(typedInput?.error ? typedInput : null)}
          style={[
            styles.input,
            zeroLabel !== undefined && {
              width: Math.max(MIN_TOUCH_TARGET, zeroLabel.length * CHARACTER_WIDTH),
            },
          ]}
        />
        <IconButton
          label={`Increase ${title}`}
          icon="plus"
          variant="small"
          isDisabled={value >= range.max}
          onPress={() => applyStep(step)}
        />
      </Row>
    </ControlRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    ...TEXT_STYLES.input,
    fontFamily: FONT_FAMILIES.semibold,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    padding: 0,
    borderRadius: RADII.sm,
    textAlign: 'center',
    color: colors.text,
  },
}));
