import type { HostInstance } from 'react-native';

export interface ScreenReader {
  focusView: (view: HostInstance) => void;
  announceText: (text: string) => void;
}
