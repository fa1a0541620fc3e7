import { buildPhoto, getTimestampDaysAgo } from '../../../test/builders';
import { createPhotoMatcher } from './photoMatching';

const REFERENCE = buildPhoto({ assetId: 'old' });
const OTHER_TIME = getTimestampDaysAgo(0, '07:01');
const UNRELATED_PHOTO = { assetId: 'old', takenAt: OTHER_TIME };

it.each([
  ['an unchanged asset', [{ assetId: 'old' }], 'old'],
  ['an unchanged frame of a burst', [{ assetId: 'other' }, { assetId: 'old' }], 'old'],
  ['a cropped asset', [{ assetId: 'old', width: 500 }], 'old'],
  ['the only asset with the same time and size', [{ assetId: 'new' }], 'new'],
  ['an asset that reports its rotated size', [{ assetId: 'new', width: 1200, height: 900 }], 'new'],
  ['an asset whose old id belongs to another photo', [UNRELATED_PHOTO, { assetId: 'new' }], 'new'],
])('matches %s', (_, libraryPhotos, assetId) => {
  const matchPhoto = createPhotoMatcher([REFERENCE], libraryPhotos.map(buildPhoto));

  expect(matchPhoto(REFERENCE)).toEqual({ assetId, isMatched: true });
});

it.each([
  ['no asset', []],
  ['another capture time', [{ assetId: 'new', takenAt: OTHER_TIME }]],
  ['another size', [{ assetId: 'new', width: 901 }]],
  ['two candidates', [{ assetId: 'new-1' }, { assetId: 'new-2' }]],
])('leaves the reference unchanged with %s in the library', (_, libraryPhotos) => {
  const matchPhoto = createPhotoMatcher([REFERENCE], libraryPhotos.map(buildPhoto));

  expect(matchPhoto(REFERENCE)).toEqual({ assetId: 'old', isMatched: false });
});

it('does not match two frames of a burst with one asset', () => {
  const matchPhoto = createPhotoMatcher([REFERENCE, buildPhoto()], [buildPhoto()]);

  expect(matchPhoto(REFERENCE).isMatched).toBe(false);
});

it('matches a photo that two weigh-ins link', () => {
  const matchPhoto = createPhotoMatcher([REFERENCE, REFERENCE], [buildPhoto()]);

  expect(matchPhoto(REFERENCE).isMatched).toBe(true);
});

it.each(['old', 'unmatched:old'])(
  'marks the id %s once when it belongs to an unrelated photo',
  (assetId) => {
    const reference = buildPhoto({ assetId });
    const matchPhoto = createPhotoMatcher([reference], [buildPhoto(UNRELATED_PHOTO)]);

    expect(matchPhoto(reference)).toEqual({ assetId: 'unmatched:old', isMatched: false });
  },
);

it('matches a marked reference once its photo is in the library', () => {
  const reference = buildPhoto({ assetId: 'unmatched:old' });
  const matchPhoto = createPhotoMatcher(
    [reference],
    [UNRELATED_PHOTO, { assetId: 'new' }].map(buildPhoto),
  );

  expect(matchPhoto(reference)).toEqual({ assetId: 'new', isMatched: true });
});
