import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../ui/controls/IconButton';

const VARIANTS = {
  back: { label: 'Back', icon: 'arrow-left' },
  close: { label: 'Close', icon: 'close' },
  minimize: { label: 'Back to the wheel', icon: 'chevron-down' },
} as const;

export function BackButton({ variant = 'back' }: { variant?: keyof typeof VARIANTS }): ReactNode {
  const navigation = useNavigation();

  function closeScreen(): void {
    // A second tap can arrive while the screen animates away.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <IconButton {...VARIANTS[variant]} onPress={closeScreen} />;
}
