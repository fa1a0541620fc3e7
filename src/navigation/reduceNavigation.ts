import type { ModalRoute, TabKey } from './routes';

export interface ModalEntry {
  key: number;
  route: ModalRoute;
}

interface NavigationState {
  tabKey: TabKey;
  /** The last entry is on top. */
  modals: readonly ModalEntry[];
  nextModalKey: number;
}

export type NavigationAction =
  | { type: 'selectTab'; tabKey: TabKey }
  | { type: 'openModal'; route: ModalRoute }
  | { type: 'closeModal'; key: number };

export const INITIAL_NAVIGATION_STATE: NavigationState = {
  tabKey: 'home',
  modals: [],
  nextModalKey: 0,
};

export function reduceNavigation(
  state: NavigationState,
  action: NavigationAction,
): NavigationState {
  switch (action.type) {
    case 'selectTab':
      return { ...state, tabKey: action.tabKey, modals: [] };
    case 'openModal': {
      // A double tap dispatches the same route twice.
      if (JSON.stringify(state.modals.at(-1)?.route) === JSON.stringify(action.route)) {
        return state;
      }
      const entry = { key: state.nextModalKey, route: action.route };
      return { ...state, modals: [...state.modals, entry], nextModalKey: entry.key + 1 };
    }
    case 'closeModal':
      return { ...state, modals: state.modals.filter(({ key }) => key !== action.key) };
  }
}
