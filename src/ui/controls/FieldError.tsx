import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from '../Icon';
import { Row } from '../Stack';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs">
      <Icon name="alert-circle" size={16} color="dangerText" />
      <AppText role="alert" variant="smallLabel" color="dangerText" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
