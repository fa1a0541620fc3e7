import { INITIAL_CHART_VIEW, type ChartView } from '../../domain/charts/chartView';

type Listener = (view: ChartView) => void;

export interface ChartViewStore {
  getView: () => ChartView;
  setView: (view: ChartView) => void;
  /** Returns a function that removes `listener`. */
  addListener: (listener: Listener) => () => void;
}

export function createChartViewStore(): ChartViewStore {
  const listeners = new Set<Listener>();
  let currentView = INITIAL_CHART_VIEW;
  return {
    getView: () => currentView,
    setView: (view) => {
      currentView = view;
      listeners.forEach((listener) => listener(view));
    },
    addListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
