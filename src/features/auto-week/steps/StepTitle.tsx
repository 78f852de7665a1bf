import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { useIsCompactWindow } from '../../../ui/hooks/useIsCompactWindow';
import { SPACING } from '../../../ui/theme/layout';

export function StepTitle({ title, description }: { title: string; description: string }): ReactNode {
  const isCompact = useIsCompactWindow();
  return (
    <View style={styles.container}>
      <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
        {title}
      </AppText>
      <AppText color="textMuted">{description}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: SPACING.sm } });
