import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Row } from '../Stack';
import { IconButton } from './IconButton';

type PeriodNavigatorProps = {
  title: string;
  /** Completes the names "Previous …" and "Next …". */
  unit: string;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onMove: (offset: -1 | 1) => void;
};

export function PeriodNavigator({
  title,
  unit,
  hasPrevious = true,
  hasNext = true,
  onMove,
}: PeriodNavigatorProps): ReactNode {
  return (
    <Row style={styles.container}>
      <IconButton
        label={`Previous ${unit}`}
        icon="chevron-left"
        variant="plain"
        isDisabled={!hasPrevious}
        onPress={() => onMove(-1)}
      />
      <AppText
        variant="label"
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        label={`Next ${unit}`}
        icon="chevron-right"
        variant="plain"
        isDisabled={!hasNext}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ container: { maxWidth: '100%' }, title: { flexGrow: 1, flexShrink: 1 } });
