import { Linking } from 'react-native';
import type { AppLinking } from '../services/AppLinking';
import { createBufferedEmitter } from '../services/createEmitter';

/** Buffers links from its creation on, because the app subscribes only after onboarding. */
export function createNativeLinking(): AppLinking {
  const links = createBufferedEmitter<string>();
  // MainActivity removes the launch link from the intent of an activity that Android recreates.
  void Linking.getInitialURL().then((url) => url && links.emitEvent(url));
  Linking.addEventListener('url', ({ url }) => links.emitEvent(url));

  return {
    openSystemSettings: () => Linking.openSettings(),
    subscribeToLinks: links.addListener,
  };
}
