import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sunburst } from '../art/Sunburst';
import { MAX_CONTENT_WIDTH, SCREEN_GUTTER, SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/theme';

/** Room below a focused field for its error message. */
const FIELD_ERROR_HEIGHT = 56;

export type ScreenProps = {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. It takes space from the content and never covers it. */
  footer?: ReactNode;
  /** `fixed` is for content that scrolls or scales by itself. It has no gutter. */
  layout?: 'scroll' | 'fixed';
  hasSunburst?: boolean;
  /** The default lets a sunburst show through. */
  hasOpaqueFooter?: boolean;
  hasFooterDivider?: boolean;
  /** The tab bar handles the bottom inset. */
  isAboveTabBar?: boolean;
  children: ReactNode;
};

/** Owns the safe-area insets, scrolling, the keyboard and the maximum width on a tablet. */
export function Screen({
  header,
  footer,
  layout = 'scroll',
  hasSunburst = false,
  hasOpaqueFooter = !hasSunburst,
  hasFooterDivider = false,
  isAboveTabBar = false,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {hasSunburst && <Sunburst />}
      <View style={styles.column}>{header}</View>
      {layout === 'scroll' ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_ERROR_HEIGHT}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[styles.column, styles.scrollContent]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer !== undefined && (
        <KeyboardStickyView enabled={!isAboveTabBar} offset={{ opened: bottomInset }}>
          <View
            style={[hasOpaqueFooter && styles.opaque, hasFooterDivider && styles.divider]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <View style={[styles.column, styles.footer, !isAboveTabBar && styles.stackFooter]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xl },
  divider: { paddingTop: SPACING.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  opaque: { backgroundColor: colors.background },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm },
  stackFooter: { paddingBottom: SPACING.md },
}));
