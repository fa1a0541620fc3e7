import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Codegen requires this interface's name and the `Native` prefix of the file name.
export interface Spec extends TurboModule {
  writeSnapshot(snapshotJson: string): Promise<void>;
}

export const NativeWidgets = TurboModuleRegistry.getEnforcing<Spec>('NativeWidgets');
