import { buildPhoto, buildWeighIn, getTimestampDaysAgo } from '../../../test/builders';
import { selectDefaultPair } from './selectDefaultPair';

function buildWeighIns(idsWithPhoto: string[]) {
  return ['a', 'b', 'c', 'd'].map((id, index) =>
    buildWeighIn({
      id,
      measuredAt: getTimestampDaysAgo(3 - index),
      photos: idsWithPhoto.includes(id) ? [buildPhoto({ assetId: `photo-${id}` })] : [],
    }),
  );
}

describe('selectDefaultPair', () => {
  it.each([
    { idsWithPhoto: ['b', 'c'], expectedIds: ['b', 'c'] },
    { idsWithPhoto: ['b'], expectedIds: ['b', 'd'] },
    { idsWithPhoto: ['d'], expectedIds: ['a', 'd'] },
    { idsWithPhoto: [], expectedIds: ['a', 'd'] },
  ])('with photos on $idsWithPhoto selects $expectedIds', ({ idsWithPhoto, expectedIds }) => {
    const pair = selectDefaultPair(buildWeighIns(idsWithPhoto), () => false);

    expect(pair?.map(({ weighInId }) => weighInId)).toEqual(expectedIds);
  });

  it('skips a photo that is known to be missing', () => {
    const weighIns = buildWeighIns(['a', 'b', 'c']);

    const pair = selectDefaultPair(weighIns, ({ assetId }) => assetId === 'photo-a');

    expect(pair?.[0]).toEqual({ weighInId: 'b', assetId: 'photo-b' });
  });

  it('returns undefined when every weigh-in is on one day', () => {
    expect(selectDefaultPair([buildWeighIn(), buildWeighIn()], () => false)).toBeUndefined();
  });
});
