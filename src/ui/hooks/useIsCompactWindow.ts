import { useWindowDimensions } from 'react-native';
import { COMPACT_WINDOW_HEIGHT } from '../theme/layout';

export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}
