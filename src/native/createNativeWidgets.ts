import type { Widgets } from '../services/Widgets';

export function createNativeWidgets(): Widgets {
  return {};
}
