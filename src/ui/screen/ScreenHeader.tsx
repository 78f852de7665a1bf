import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Row } from '../Stack';
import { SCREEN_GUTTER, SPACING } from '../theme/layout';

type ScreenHeaderProps = {
  title?: string;
  /** The back or close button. A tab's header has none, and a larger title. */
  leading?: ReactNode;
  /** The buttons on the right. */
  children?: ReactNode;
};

export function ScreenHeader({ title, leading, children }: ScreenHeaderProps): ReactNode {
  return (
    <Row gap="sm" style={styles.header}>
      {leading}
      <View style={[styles.title, leading !== undefined && styles.indented]}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={leading ? 'heading' : 'title'}
            numberOfLines={leading ? 2 : 1}
            maxFontSizeMultiplier={leading ? 1.15 : 1}
          >
            {title}
          </AppText>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm },
  title: { flex: 1 },
  indented: { paddingLeft: SPACING.xs },
});
