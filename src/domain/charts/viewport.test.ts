import { TODAY } from '../../../test/builders';
import { buildViewport } from '../../../test/chartBuilders';
import { toLocalDate } from '../dates/epochDay';
import { getPresetViewport, revealDay, shiftViewport, zoomViewport } from './viewport';

const BOUNDS = buildViewport(-1000, 100);
const VIEWPORT = buildViewport(-200, -100);

describe('getPresetViewport', () => {
  it.each([
    ['1M', '2026-12-08'],
    ['3M', '2026-10-08'],
    ['6M', '2026-07-08'],
    ['1Y', '2026-01-08'],
  ])('starts %s on %s', (preset, expectedDate) => {
    expect(toLocalDate(getPresetViewport(preset, BOUNDS, TODAY).startDay)).toBe(expectedDate);
  });

  it('shows the whole projection for All', () => {
    expect(getPresetViewport('All', BOUNDS, TODAY)).toEqual(BOUNDS);
  });

  it('fits a history that is shorter than the preset', () => {
    expect(getPresetViewport('1Y', buildViewport(-20, 700), TODAY)).toEqual(buildViewport(-20, 5));
  });

  it('ends today without a projection', () => {
    expect(getPresetViewport('3M', buildViewport(-1000, 0), TODAY).endDay).toBe(TODAY);
  });
});

describe('zoomViewport', () => {
  it('keeps the day under the fingers in position', () => {
    expect(zoomViewport(VIEWPORT, { scale: 2, focalFraction: 0.2 }, BOUNDS)).toEqual(
      buildViewport(-190, -140),
    );
  });

  it('stops at one week', () => {
    expect(zoomViewport(VIEWPORT, { scale: 1000, focalFraction: 0 }, BOUNDS)).toEqual(
      buildViewport(-200, -193),
    );
  });

  it('stops at the bounds', () => {
    expect(zoomViewport(VIEWPORT, { scale: 0.001, focalFraction: 0.5 }, BOUNDS)).toEqual(BOUNDS);
  });
});

describe('shiftViewport', () => {
  it.each([
    [30, buildViewport(-170, -70)],
    [5000, buildViewport(0, 100)],
    [-5000, buildViewport(-1000, -900)],
  ])('moves by %d days within the bounds', (dayCount, expectedViewport) => {
    expect(shiftViewport(VIEWPORT, dayCount, BOUNDS)).toEqual(expectedViewport);
  });
});

describe('revealDay', () => {
  it.each([
    [-210, buildViewport(-210, -110)],
    [-150, VIEWPORT],
    [-90, buildViewport(-190, -90)],
  ])('includes the day at offset %d with the shortest move', (offset, expectedViewport) => {
    expect(revealDay(VIEWPORT, TODAY + offset)).toEqual(expectedViewport);
  });
});
