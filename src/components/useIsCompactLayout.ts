import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from '../theme/useTheme';

/** In points at the default text size. */
const MIN_REGULAR_WIDTH = 350;

/** True on a narrow screen, and with large text. */
export function useIsCompactLayout(): boolean {
  return useSafeAreaFrame().width / useTheme().fontScale < MIN_REGULAR_WIDTH;
}
