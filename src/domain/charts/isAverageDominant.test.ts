import { isAverageDominant } from './isAverageDominant';

function buildLine(...daysBySegment: number[][]) {
  const segments = daysBySegment.map((days) => days.map((day) => ({ day, value: 80 })));
  return { segments, points: segments.flat() };
}

describe('isAverageDominant', () => {
  it('is true for an average that covers 50 of 100 days', () => {
    expect(isAverageDominant(buildLine([0, 25], [75, 100]), buildLine([0, 100]))).toBe(true);
  });

  it('is false for an average that covers 49 of 100 days', () => {
    expect(isAverageDominant(buildLine([0, 24], [75, 100]), buildLine([0, 100]))).toBe(false);
  });

  it('is false for a single weigh-in without an average', () => {
    expect(isAverageDominant(buildLine(), buildLine([0]))).toBe(false);
  });

  it('is true when the weigh-ins are hidden', () => {
    expect(isAverageDominant(buildLine([0, 2]), buildLine())).toBe(true);
  });
});
