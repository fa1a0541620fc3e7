import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Prompts only while access is undetermined. Resolves to whether access is granted. */
  requestAccess(): Promise<boolean>;
}

/** Null on Android, where the system camera app holds the permission. */
export const NativeCameraAccess = TurboModuleRegistry.get<Spec>('NativeCameraAccess');
