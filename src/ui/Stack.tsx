import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from './theme/layout';

type StackProps = ViewProps & {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
};

export function Column({ gap, align, justify, flex, style, ...viewProps }: StackProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[{ gap: gap && SPACING[gap], alignItems: align, justifyContent: justify, flex }, style]}
    />
  );
}

export function Row({
  align = 'center',
  wrap = false,
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      {...stackProps}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
