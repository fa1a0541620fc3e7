import { buildWeighIn, buildWeighInSequence, getTimestampDaysAgo } from '../../../test/builders';
import { buildModel, buildViewport } from '../../../test/chartBuilders';
import {
  findPointIndex,
  getActivePreset,
  getViewport,
  INITIAL_CHART_VIEW,
  isGestureActive,
  reduceChartView,
} from './chartView';
import { WHOLE_NUMBER_UNIT } from './valueAxis';

/** Spans the last 40 days, without a projection. */
const MODEL = buildModel({ weighIns: buildWeighInSequence([84, 83, 82, 81, 80], 10) });
const ZOOM_TO_LAST_8_DAYS = { type: 'zoom', scale: 5, focalFraction: 1 };
const STEP_BACK = { type: 'stepSelection', offset: -1 };

function applyActions(actions, model = MODEL) {
  return actions.reduce(
    (view, action) => reduceChartView(view, action, { model, axisUnit: WHOLE_NUMBER_UNIT }),
    INITIAL_CHART_VIEW,
  );
}

function getSelectedValue(actions, model = MODEL) {
  return model.points[findPointIndex(model, applyActions(actions, model).selectedWeighInId)]?.value;
}

describe('the range', () => {
  it.each([
    [92, '3M'],
    [93, '6M'],
    [365, '1Y'],
    [366, 'All'],
  ])('starts with two weigh-ins %d days apart at %s', (intervalDays, expectedPreset) => {
    const model = buildModel({ weighIns: buildWeighInSequence([81, 80], intervalDays) });

    expect(getActivePreset(INITIAL_CHART_VIEW.range, model)).toBe(expectedPreset);
  });

  it('has no preset after a zoom', () => {
    expect(getActivePreset(applyActions([ZOOM_TO_LAST_8_DAYS]).range, MODEL)).toBeUndefined();
  });

  it('keeps its preset after a drag against a bound', () => {
    expect(getActivePreset(applyActions([{ type: 'pan', widthFraction: 0.5 }]).range, MODEL)).toBe(
      '3M',
    );
  });

  it('moves to earlier days with a drag to the right', () => {
    const view = applyActions([ZOOM_TO_LAST_8_DAYS, { type: 'pan', widthFraction: 0.5 }]);

    expect(getViewport(view.range, MODEL)).toEqual(buildViewport(-12, -4));
  });

  it('returns into the bounds after the visible weigh-ins are deleted', () => {
    expect(getViewport(buildViewport(-300, -290), MODEL)).toEqual(buildViewport(-40, -30));
  });
});

describe('a momentum step', () => {
  const momentumPan = { type: 'momentumPan', widthFraction: 0.5 };

  it('continues a gesture', () => {
    expect(applyActions([ZOOM_TO_LAST_8_DAYS, momentumPan]).range).toEqual(buildViewport(-12, -4));
  });

  it('does not move a preset that was selected after the gesture', () => {
    const selectMonth = { type: 'selectPreset', preset: '1M' };

    expect(applyActions([ZOOM_TO_LAST_8_DAYS, selectMonth, momentumPan]).range).toBe('1M');
  });
});

describe('the committed range', () => {
  const selectAll = { type: 'selectPreset', preset: 'All' };

  it('is unchanged during a gesture', () => {
    expect(applyActions([selectAll, ZOOM_TO_LAST_8_DAYS]).committedRange).toBe('All');
  });

  it('takes the viewport when the gesture ends', () => {
    const view = applyActions([selectAll, ZOOM_TO_LAST_8_DAYS, { type: 'endGesture' }]);

    expect(view.committedRange).toEqual(buildViewport(-8, 0));
  });
});

describe('isGestureActive', () => {
  it.each([
    [true, { type: 'pan', widthFraction: 0.5 }],
    [false, { type: 'endGesture' }],
    [false, { type: 'selectPreset', preset: '1M' }],
    [false, { type: 'toggleLayer', layer: 'average' }],
    [false, { type: 'tap', xFraction: 1, yFraction: 0 }],
    [false, STEP_BACK],
  ])('returns %s when a zoom is followed by %j', (expectedResult, action) => {
    expect(isGestureActive(applyActions([ZOOM_TO_LAST_8_DAYS, action]))).toBe(expectedResult);
  });
});

describe('a tap', () => {
  const tap = { type: 'tap', xFraction: 0.3, yFraction: 0 };

  it('selects the nearest weigh-in', () => {
    expect(getSelectedValue([tap])).toBe(83);
  });

  it('clears the selection when it repeats', () => {
    expect(getSelectedValue([tap, tap])).toBeUndefined();
  });

  it.each([
    [0.1, 80],
    [0.9, 82],
  ])('at height %d selects %d kg of two weigh-ins on one day', (yFraction, expectedKg) => {
    const weighIns = [
      buildWeighIn({ weightKg: 80 }),
      buildWeighIn({ weightKg: 82, measuredAt: getTimestampDaysAgo(0, '08:00') }),
    ];

    expect(getSelectedValue([{ ...tap, yFraction }], buildModel({ weighIns }))).toBe(expectedKg);
  });
});

describe('stepping through the points', () => {
  it.each([
    [1, 80],
    [2, 81],
    [9, 84],
  ])('selects after %d steps back the weigh-in of %d kg', (stepCount, expectedKg) => {
    expect(getSelectedValue(Array(stepCount).fill(STEP_BACK))).toBe(expectedKg);
  });

  it('pans to a point outside the viewport', () => {
    const view = applyActions([ZOOM_TO_LAST_8_DAYS, STEP_BACK, STEP_BACK]);

    expect(getViewport(view.range, MODEL)).toEqual(buildViewport(-10, -2));
  });
});

describe('the layers', () => {
  it('show the weigh-ins again when the average is hidden too', () => {
    const view = applyActions(
      ['weighIns', 'average'].map((layer) => ({ type: 'toggleLayer', layer })),
    );

    expect(view.enabledLayers).toMatchObject({ weighIns: true, average: false });
  });
});
