import { buildPhoto, buildWeighIn, getTimestampDaysAgo, TODAY } from '../../../test/builders';
import { resolveSelection, selectNearestWeighIn } from './weighInSelection';

describe('selectNearestWeighIn', () => {
  const weighIns = [
    buildWeighIn({ id: 'earlier', measuredAt: getTimestampDaysAgo(9) }),
    buildWeighIn({ id: 'later', measuredAt: getTimestampDaysAgo(2) }),
  ];

  it.each([
    [30, 'earlier'],
    [6, 'earlier'],
    [5, 'later'],
    [0, 'later'],
  ])('for the day %d days ago selects the %s weigh-in', (daysAgo, expectedId) => {
    expect(selectNearestWeighIn(weighIns, TODAY - daysAgo)).toEqual({ weighInId: expectedId });
  });

  it('prefers the weigh-in with a photo within a day', () => {
    const dayWeighIns = [
      buildWeighIn({ id: 'with-photo', photos: [buildPhoto()] }),
      buildWeighIn(),
    ];

    expect(selectNearestWeighIn(dayWeighIns, TODAY)).toEqual({ weighInId: 'with-photo' });
  });
});

describe('resolveSelection', () => {
  const photos = [buildPhoto({ assetId: 'first' }), buildPhoto({ assetId: 'second' })];
  const weighIn = buildWeighIn({ photos });

  it.each([
    ['second', 'second'],
    ['unlinked', 'first'],
    [undefined, 'first'],
  ])('resolves assetId %s to the %s photo', (assetId, expectedAssetId) => {
    const selected = resolveSelection([weighIn], { weighInId: weighIn.id, assetId });

    expect(selected?.photo?.assetId).toBe(expectedAssetId);
  });
});
