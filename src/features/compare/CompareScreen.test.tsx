import { fireEvent, screen } from '@testing-library/react-native';
import { buildPhoto, buildWeighIn } from '../../../test/builders';
import { renderApp, type RenderOptions } from '../../../test/renderApp';
import { loadImages, pressButtons, pressControl } from '../../../test/screenActions';
import { getCard } from '../../../test/shareCardActions';
import { buildWeighInOn } from '../../../test/storyBuilders';

const FIRST_PHOTO = buildPhoto();
const WEIGH_INS = [
  buildWeighInOn('2026-10-01', 102),
  buildWeighInOn('2026-10-11', 100, { photos: [FIRST_PHOTO], bodyFatPct: 40 }),
  buildWeighInOn('2026-11-10', 96, { photos: [buildPhoto()] }),
  buildWeighInOn('2026-12-10', 92, { photos: [buildPhoto()], bodyFatPct: 36.5 }),
  buildWeighInOn('2026-12-20', 91),
];

async function openCompare(options: RenderOptions = {}) {
  await renderApp({ weighIns: WEIGH_INS, ...options });
  await pressButtons('Compare');
}

describe('CompareScreen', () => {
  it('starts with the period from the first photo to the latest', async () => {
    await openCompare();

    expect(screen.getByText('in 60 days · 8.0% of your earlier weight')).toBeOnTheScreen();
  });

  it('compares the first weigh-in with the latest without photos', async () => {
    await openCompare({ weighIns: WEIGH_INS.map((weighIn) => ({ ...weighIn, photos: [] })) });

    expect(screen.getByText('−11.0 kg')).toBeOnTheScreen();
  });

  it('shows body fat when both days have it', async () => {
    await openCompare();

    expect(screen.getByText('40.0% to 36.5%')).toBeOnTheScreen();
  });

  it('changes a date from the calendar', async () => {
    await openCompare();

    await pressButtons(/^After/, /December 20, 2026/);

    expect(screen.getByText('−9.0 kg')).toBeOnTheScreen();
  });

  it('changes a date from a thumbnail', async () => {
    await openCompare();

    await pressButtons(/^Before/, 'Photo from Nov 10, 2026');

    expect(screen.getByText('−4.0 kg')).toBeOnTheScreen();
  });

  it('lets a screen reader move the slider', async () => {
    await openCompare();
    await pressControl('radio', 'Slider');

    await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 60 });
  });

  it('labels a photo that was deleted from the library', async () => {
    await openCompare({
      configureServices: ({ photoLibrary }) => photoLibrary.deletePhoto(FIRST_PHOTO.assetId),
    });

    await loadImages();

    expect(screen.getByText('Missing')).toBeOnTheScreen();
  });

  it('blurs the overlay with "Blur photos" on', async () => {
    await openCompare({ profile: { blurPhotos: true } });

    await pressControl('radio', 'Overlay');

    expect(screen.getByRole('button', { name: 'Show photos' })).toBeOnTheScreen();
  });

  it('passes its dates to the share card', async () => {
    await openCompare();

    await pressButtons(/^After/, /December 20, 2026/, 'Make a share card');

    expect(getCard()).toHaveTextContent(/Oct 11, 2026 to Dec 20, 2026/);
  });

  it('asks for a second day when there is only one', async () => {
    await openCompare({ weighIns: [buildWeighIn()] });

    expect(screen.getByText('It takes two days to compare.')).toBeOnTheScreen();
  });
});
