import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { useIsCompactWindow } from '../hooks/useIsCompactWindow';
import { Mascot } from '../mascot/Mascot';
import type { PoseName } from '../mascot/poses';
import { Column } from '../Stack';
import { SPACING } from '../theme/layout';

type EmptyStateProps = {
  title: string;
  description: string;
  pose?: PoseName;
  /** Uses the small mascot on every window. */
  isCompact?: boolean;
  /** The buttons for the next step. */
  children?: ReactNode;
};

export function EmptyState({
  title,
  description,
  pose = 'shrugging',
  isCompact = false,
  children,
}: EmptyStateProps): ReactNode {
  const isCompactWindow = useIsCompactWindow();
  return (
    <Column gap="md" align="center" justify="center" style={styles.container}>
      <Mascot pose={pose} width={isCompact || isCompactWindow ? 120 : 190} />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.content}>
        {description}
      </AppText>
      <Column gap="xs" style={[styles.content, styles.actions]}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.lg },
  content: { width: '100%', maxWidth: 320 },
  actions: { paddingTop: SPACING.xs },
});
