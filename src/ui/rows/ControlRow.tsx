import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../AppText';
import { FieldError } from '../controls/FieldError';
import { SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/theme';

const MIN_TITLE_WIDTH = 88;

type ControlRowProps = {
  title: string;
  subtitle?: string;
  error?: string;
  leading?: ReactNode;
  /** Reserves less width for the title, for a wide control. */
  isTitleShort?: boolean;
  children: ReactNode;
};

/** A label with its control, which wraps below it when the two do not fit on one line. */
export function ControlRow({
  title,
  subtitle,
  error,
  leading,
  isTitleShort = false,
  children,
}: ControlRowProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {leading}
        <View
          style={[styles.text, isTitleShort ? styles.shortText : { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
        >
          <AppText variant="label">{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    paddingVertical: SPACING.sm,
    gap: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  row: { minHeight: 46, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  text: { flexGrow: 1, flexShrink: 1 },
  shortText: { minWidth: 64 },
}));
