import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { MAX_CONTENT_WIDTH, SCREEN_GUTTER, SPACING } from '../theme/layout';

/** Clears a footer with one button and the focused field's error message. */
const KEYBOARD_OFFSET = 160;

type VirtualListProps<Item> = Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'ListHeaderComponent' | 'ListEmptyComponent'
> & {
  /** `false` lets rows reach the screen edges. */
  hasGutter?: boolean;
};

function KeyboardAwareScroller(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET} />;
}

export function VirtualList<Item>({ hasGutter = true, ...listProps }: VirtualListProps<Item>): ReactNode {
  return (
    <View style={styles.column}>
      <FlashList
        {...listProps}
        renderScrollComponent={KeyboardAwareScroller}
        keyboardShouldPersistTaps="handled"
        // The default keeps the first visible row in place, which hides a row that is inserted above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: hasGutter ? SCREEN_GUTTER : 0,
          paddingBottom: SPACING.xl,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
