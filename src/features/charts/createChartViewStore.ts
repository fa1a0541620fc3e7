import { INITIAL_CHART_VIEW, type ChartView } from '../../domain/charts/chartView';
import { createEmitter, type Emitter } from '../../services/createEmitter';

export interface ChartViewStore extends Pick<Emitter<ChartView>, 'addListener'> {
  getView: () => ChartView;
  setView: (view: ChartView) => void;
}

export function createChartViewStore(): ChartViewStore {
  const { addListener, emitEvent } = createEmitter<ChartView>();
  let currentView = INITIAL_CHART_VIEW;
  return {
    addListener,
    getView: () => currentView,
    setView: (view) => {
      currentView = view;
      emitEvent(view);
    },
  };
}
