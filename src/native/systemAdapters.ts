import { AccessibilityInfo, Appearance, AppState, BackHandler, Dimensions } from 'react-native';
import type { AppLifecycle } from '../services/AppLifecycle';
import type { BackButton } from '../services/BackButton';
import type { Display } from '../services/Display';
import type { ScreenReader } from '../services/ScreenReader';

export function createNativeAppLifecycle(): AppLifecycle {
  return {
    subscribeToForeground: (listener) => {
      // iOS also becomes active at launch and after a system prompt, from the `inactive` state.
      let isInBackground = AppState.currentState === 'background';
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') {
          isInBackground = true;
        } else if (state === 'active' && isInBackground) {
          isInBackground = false;
          listener();
        }
      });
      return () => subscription.remove();
    },
    subscribeToDeactivation: (listener) => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}

export function createNativeBackButton(): BackButton {
  return {
    subscribeToPress: (listener) => {
      // BackHandler calls the most recent handler first, and stops at one that returns true.
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}

export function createNativeDisplay(): Display {
  return {
    getColorScheme: () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'),
    getFontScale: () => Dimensions.get('window').fontScale,
    subscribeToChanges: (listener) => {
      const subscriptions = [
        Appearance.addChangeListener(listener),
        Dimensions.addEventListener('change', listener),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

export function createNativeScreenReader(): ScreenReader {
  return {
    focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    // Queued, so that VoiceOver first finishes reading the control that caused the announcement.
    announceText: (text) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  };
}
