import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { MAX_CONTENT_WIDTH, SCREEN_GUTTER } from '../theme/layout';

/** The gutter and maximum width of scrolling content, for the content of a `fixed` screen. */
export function ContentColumn({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_GUTTER,
  },
});
