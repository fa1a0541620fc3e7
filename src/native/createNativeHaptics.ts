import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../services/Haptics';

export function createNativeHaptics(): Haptics {
  return {
    playConfirmation: () => HapticFeedback.trigger('impactLight'),
    playSelection: () => HapticFeedback.trigger('selection'),
  };
}
