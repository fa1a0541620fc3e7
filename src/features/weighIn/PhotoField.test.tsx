import { screen } from '@testing-library/react-native';
import { buildPhoto, buildWeighIn, getTimestampDaysAgo } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressButtons, pressControl, runAndSettle } from '../../../test/screenActions';

async function openEditor(libraryState = {}, options = {}) {
  const app = await renderApp({
    weighIns: [buildWeighIn({ measuredAt: getTimestampDaysAgo(3) })],
    configureServices: ({ photoLibrary }) => Object.assign(photoLibrary.state, libraryState),
    ...options,
  });
  await pressButtons('Add weigh-in');
  return app;
}

function getSuggestion() {
  return screen.getByRole('checkbox', { name: /^Photo taken/ });
}

describe('suggestions', () => {
  const photos = ['2027-01-08T04:59:59+00:00', '2027-01-08T05:00:00+00:00'].map((takenAt) =>
    buildPhoto({ takenAt }),
  );

  it('offers the photos of the local date', async () => {
    await openEditor({ photos }, { timeZoneName: 'America/New_York' });

    expect(getSuggestion()).toHaveAccessibleName('Photo taken Jan 8 at 12:00 AM');
  });

  it('follows the chosen date', async () => {
    await openEditor({ photos }, { timeZoneName: 'America/New_York' });

    await pressButtons(/^Date/, 'Thursday, January 7');

    expect(getSuggestion()).toHaveAccessibleName('Photo taken Jan 7 at 11:59 PM');
  });

  it('stores the reference of a photo from All photos', async () => {
    const photo = buildPhoto({ takenAt: getTimestampDaysAgo(90) });
    const { readStoredJournal } = await openEditor({ photos: [photo] });

    await pressButtons('All photos');
    await pressControl('checkbox', /^Photo taken/);
    await pressButtons('Done', 'Save');

    expect((await readStoredJournal()).weighIns[1].photos).toEqual([photo]);
  });

  it('loads them on retry after a failure', async () => {
    const { services } = await openEditor({ photos: [buildPhoto()], isListingFailing: true });
    services.photoLibrary.state.isListingFailing = false;

    await pressButtons('Try again');

    expect(getSuggestion()).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it.each(['denied', 'limited'])(
    'links to the system settings when it is %s',
    async (permission) => {
      const { services } = await openEditor({ permission });

      await pressButtons('Open Settings');

      expect(services.linking.getSettingsOpenCount()).toBe(1);
    },
  );

  it('shows suggestions after it is granted in the system settings', async () => {
    const { services } = await openEditor({ permission: 'denied', photos: [buildPhoto()] });
    services.photoLibrary.state.permission = 'granted';

    await runAndSettle(services.appLifecycle.emitForeground);

    expect(getSuggestion()).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it('says where photos are saved before the first capture', async () => {
    await openEditor();

    await pressButtons('Camera');

    expect(screen.getByText('Photos go to your library')).toBeOnTheScreen();
  });

  it('attaches a second capture without repeating the notice', async () => {
    await openEditor();

    await pressButtons('Camera', 'Open camera', 'Camera');

    expect(screen.getAllByRole('checkbox', { name: /^Photo taken/, checked: true })).toHaveLength(
      2,
    );
  });

  it.each([
    ['denied', 'Camera access is off'],
    ['unavailable', 'Couldn’t take a photo'],
  ])('explains the status %s', async (captureStatus, expectedTitle) => {
    await openEditor({ captureStatus });

    await pressButtons('Camera', 'Open camera');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
