import { screen } from '@testing-library/react-native';
import {
  buildDailyWeighIns,
  buildPhoto,
  buildTaperPlan,
  buildWeighIn,
  buildWeighInSequence,
  getDateDaysAgo,
  getTimestampDaysAgo,
} from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { loadImages, pressButtons, pressElement, runAndSettle } from '../../../test/screenActions';

describe('figures', () => {
  it('shows the date of a weigh-in that is 9 days old', async () => {
    await renderApp({ weighIns: [buildWeighIn({ measuredAt: getTimestampDaysAgo(9) })] });

    expect(screen.getByLabelText('Latest: 80.0 kg, Dec 30, 2026')).toBeOnTheScreen();
  });

  it('keeps the local time of a weigh-in from another time zone', async () => {
    await renderApp({ weighIns: [buildWeighIn()], timeZoneName: 'America/Los_Angeles' });

    expect(screen.getByLabelText('Latest: 80.0 kg, 7:00 AM')).toBeOnTheScreen();
  });

  it('shows the 7-day average', async () => {
    await renderApp({ weighIns: buildWeighInSequence([82, 81, 80]) });

    expect(screen.getByLabelText('7-day average: 81.0 kg')).toBeOnTheScreen();
  });

  it('labels the previous weekly change when a new week begins', async () => {
    const { services } = await renderApp({ weighIns: buildWeighInSequence([100, 99], 7) });

    await runAndSettle(() => services.clock.advanceDays(2));

    expect(screen.getByLabelText('Last week: −1.0 kg')).toBeOnTheScreen();
  });

  it('counts the change from the start date', async () => {
    await renderApp({
      profile: { startDate: getDateDaysAgo(40) },
      weighIns: buildWeighInSequence([110, 92, 90], 30),
    });

    expect(screen.getByLabelText('Since start: −2.0 kg')).toBeOnTheScreen();
  });

  it('shows the progress toward the goal', async () => {
    await renderApp({ profile: { goalKg: 80 }, weighIns: buildWeighInSequence([100, 95], 30) });

    expect(screen.getByText('25% of the way to 80.0 kg')).toBeOnTheScreen();
  });

  it('shows the photo of an earlier weigh-in on the same day', async () => {
    const secondWeighIn = buildWeighIn({ measuredAt: getTimestampDaysAgo(0, '08:00') });

    await renderApp({ weighIns: [buildWeighIn({ photos: [buildPhoto()] }), secondWeighIn] });

    expect(screen.getByRole('button', { name: 'Latest photo' })).toBeOnTheScreen();
  });

  it('replaces a missing photo with the trend card', async () => {
    const photo = buildPhoto();
    await renderApp({
      weighIns: [buildWeighIn({ photos: [photo] })],
      configureServices: ({ photoLibrary }) => photoLibrary.deletePhoto(photo.assetId),
    });

    await loadImages();

    expect(screen.getByRole('button', { name: 'Add a photo to this weigh-in' })).toBeOnTheScreen();
  });
});

describe('dismissal periods', () => {
  it.each([
    { message: /held steady/, dailyLossKg: 0, elapsedDays: 13, expectedCount: 0 },
    { message: /held steady/, dailyLossKg: 0, elapsedDays: 14, expectedCount: 1 },
    { message: /protein/, dailyLossKg: 0.2, elapsedDays: 6, expectedCount: 0 },
    { message: /protein/, dailyLossKg: 0.2, elapsedDays: 7, expectedCount: 1 },
  ])(
    'shows $expectedCount cards with $message, $elapsedDays days after dismissal',
    async ({ message, dailyLossKg, elapsedDays, expectedCount }) => {
      const { services } = await renderApp({
        now: getTimestampDaysAgo(14, '09:00'),
        weighIns: buildDailyWeighIns({
          dayCount: 31,
          weightKg: 90,
          endWeightKg: 90 - 30 * dailyLossKg,
        }),
      });
      await pressElement(screen.getAllByRole('button', { name: 'Dismiss' })[0]);

      await runAndSettle(() => services.clock.advanceDays(elapsedDays));

      expect(screen.queryAllByText(message)).toHaveLength(expectedCount);
    },
  );
});

describe('maintenance', () => {
  it('shows the range after the offer at a reached goal is accepted', async () => {
    await renderApp({ profile: { goalKg: 80 }, weighIns: buildWeighInSequence([82, 79.9], 20) });

    await pressButtons('Switch to Maintain', 'Save');

    expect(screen.getByText('Within your range of 78.0 kg to 82.0 kg')).toBeOnTheScreen();
  });

  it('is offered when a taper completes', async () => {
    await renderApp({
      profile: { glp1Mode: true },
      weighIns: [buildWeighIn()],
      taperPlans: [buildTaperPlan({ stopDate: getDateDaysAgo(1) })],
    });

    expect(screen.getByRole('button', { name: 'Switch to Maintain' })).toBeOnTheScreen();
  });
});
