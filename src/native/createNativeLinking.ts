import { Linking } from 'react-native';
import type { AppLinking } from '../services/AppLinking';
import { createBufferedEmitter } from '../services/createEmitter';

/**
 * `getInitialURL` returns the launch link on every call, so each instance reads it once.
 * MainActivity removes the link from the intent of an activity that Android recreates.
 */
export function createNativeLinking(): AppLinking {
  const links = createBufferedEmitter<string>();
  let hasReadLaunchLink = false;

  return {
    openSystemSettings: () => Linking.openSettings(),
    subscribeToLinks: (listener) => {
      if (!hasReadLaunchLink) {
        hasReadLaunchLink = true;
        void Linking.getInitialURL().then((url) => url && links.emitEvent(url));
      }
      const removeListener = links.addListener(listener);
      const subscription = Linking.addEventListener('url', ({ url }) => links.emitEvent(url));
      return () => {
        subscription.remove();
        removeListener();
      };
    },
  };
}
