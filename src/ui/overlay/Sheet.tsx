import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';
import { useBackHandler } from '../hooks/useBackHandler';
import { Row } from '../Stack';
import { Overlay } from './Overlay';
import {
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  OUTLINE_WIDTH,
  RADII,
  SCREEN_GUTTER,
  SPACING,
} from '../theme/layout';
import { DURATIONS, SPRINGS } from '../theme/motion';
import { createStylesHook } from '../theme/theme';

type SheetProps = {
  title: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** `false` while work that must not be interrupted is in progress. */
  isDismissible?: boolean;
  children: ReactNode;
};

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, isDismissible = true, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  function dismissSheet(): void {
    if (isDismissible) onClose();
  }

  useBackHandler(dismissSheet);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay>
      <Animated.View entering={FadeIn.duration(DURATIONS.fade)} style={styles.scrim}>
        <Pressable aria-hidden focusable={false} onPress={dismissSheet} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={[styles.layer, { marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }]}>
          {/* With the default `accessible`, VoiceOver treats the sheet as one element. */}
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={insets.top + SPACING.lg}
            enablePanDownToClose={isDismissible}
            animationConfigs={SPRINGS.sheet}
            onClose={onClose}
            handleComponent={SheetHandle}
            backgroundComponent={SheetBackground}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                role="dialog"
                aria-label={title}
                onAccessibilityEscape={dismissSheet}
                style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
              >
                <Row gap="sm" style={styles.header}>
                  <AppText role="heading" variant="heading" style={styles.fill}>
                    {title}
                  </AppText>
                  {isDismissible && (
                    <IconButton label="Close" icon="close" variant="small" onPress={onClose} />
                  )}
                </Row>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function SheetBackground(): ReactNode {
  const styles = useStyles();
  return <View style={styles.background} />;
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  layer: { flex: 1, pointerEvents: 'box-none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  background: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: OUTLINE_WIDTH,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  handle: {
    width: 44,
    height: 5,
    alignSelf: 'center',
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.divider,
  },
  header: { minHeight: MIN_TOUCH_TARGET },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER },
}));
