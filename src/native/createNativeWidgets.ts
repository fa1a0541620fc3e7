import { Platform } from 'react-native';
import type { Widgets } from '../services/Widgets';
import { NativeWidgets } from './specs/NativeWidgets';

export function createNativeWidgets(): Widgets {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    writeSnapshot: (snapshot) => NativeWidgets.writeSnapshot(JSON.stringify(snapshot)),
  };
}
