import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from './theme/colors';
import { useColors } from './theme/theme';
import { MAX_FONT_SCALE, MAX_FONT_SCALE_BY_VARIANT, TEXT_STYLES, type TextVariant } from './theme/typography';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
