import type { WidgetSnapshot } from '../../src/domain/widgets/WidgetSnapshot';
import type { Widgets } from '../../src/services/Widgets';

export interface FakeWidgets extends Widgets {
  state: { snapshot?: WidgetSnapshot; shouldFailWrites: boolean };
}

export function createFakeWidgets(): FakeWidgets {
  const state: FakeWidgets['state'] = { shouldFailWrites: false };
  return {
    state,
    platform: 'ios',
    writeSnapshot: async (snapshot) => {
      if (state.shouldFailWrites) {
        throw new Error('writeSnapshot failed because shouldFailWrites is true');
      }
      state.snapshot = snapshot;
    },
  };
}
