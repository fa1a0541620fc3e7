import type { AppLifecycle } from '../../src/services/AppLifecycle';
import type { AppLinking } from '../../src/services/AppLinking';
import type { BackButton } from '../../src/services/BackButton';
import type { ColorScheme, Display } from '../../src/services/Display';
import { createBufferedEmitter, createEmitter } from '../../src/services/createEmitter';

export interface FakeAppLifecycle extends AppLifecycle {
  emitForeground: () => void;
  emitDeactivation: () => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const foregrounding = createEmitter();
  const deactivation = createEmitter();
  return {
    subscribeToForeground: foregrounding.addListener,
    subscribeToDeactivation: deactivation.addListener,
    emitForeground: foregrounding.emitEvent,
    emitDeactivation: deactivation.emitEvent,
  };
}

export interface FakeBackButton extends BackButton {
  /** Returns false if the app has no handler, in which case Android leaves it. */
  pressBack: () => boolean;
}

export function createFakeBackButton(): FakeBackButton {
  const listeners = new Set<() => void>();
  return {
    subscribeToPress: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pressBack: () => {
      const listener = [...listeners].at(-1);
      listener?.();
      return listener !== undefined;
    },
  };
}

interface DisplaySettings {
  colorScheme: ColorScheme;
  fontScale: number;
}

export interface FakeDisplay extends Display {
  updateSettings: (changes: Partial<DisplaySettings>) => void;
}

export function createFakeDisplay(): FakeDisplay {
  const { addListener, emitEvent } = createEmitter();
  let settings: DisplaySettings = { colorScheme: 'light', fontScale: 1 };
  return {
    getColorScheme: () => settings.colorScheme,
    getFontScale: () => settings.fontScale,
    subscribeToChanges: addListener,
    updateSettings: (changes) => {
      settings = { ...settings, ...changes };
      emitEvent();
    },
  };
}

export interface FakeAppLinking extends AppLinking {
  getSettingsOpenCount: () => number;
  /** A link that is opened before the app subscribes is delivered as its launch link. */
  openLink: (url: string) => void;
}

export function createFakeAppLinking(): FakeAppLinking {
  const { addListener, emitEvent } = createBufferedEmitter<string>();
  let settingsOpenCount = 0;
  return {
    openSystemSettings: async () => {
      settingsOpenCount += 1;
    },
    subscribeToLinks: addListener,
    getSettingsOpenCount: () => settingsOpenCount,
    openLink: emitEvent,
  };
}
