import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Row } from '../Stack';
import { SPACING } from '../theme/layout';

export function SectionHeader({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <Row gap="md" style={styles.header}>
      <AppText role="heading" variant="overline" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="overline" color="textMuted">
          {detail}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
  title: { flex: 1 },
});
