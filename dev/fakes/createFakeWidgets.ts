import type { Widgets } from '../../src/services/Widgets';

export type FakeWidgets = Widgets;

export function createFakeWidgets(): FakeWidgets {
  return {};
}
