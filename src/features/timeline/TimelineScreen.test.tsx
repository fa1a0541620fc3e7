import { screen } from '@testing-library/react-native';
import {
  buildChapter,
  buildPhoto,
  buildWeighIn,
  buildWeighInSequence,
} from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import {
  enterText,
  loadImages,
  openTab,
  pressButtons,
  pressControl,
  runAndSettle,
} from '../../../test/screenActions';

async function openTimeline(options = {}) {
  const app = await renderApp({ weighIns: [buildWeighIn()], ...options });
  await openTab('Timeline');
  return app;
}

function listRowNames() {
  return screen
    .getAllByRole('button', { name: /kg|Chapter/ })
    .map(({ props }) => props.accessibilityLabel);
}

describe('the list', () => {
  it('groups weigh-ins into chapters, newest first', async () => {
    await openTimeline({ weighIns: buildWeighInSequence([81, 80.4, 80.6], 5) });

    expect(listRowNames()).toEqual([
      'January 2027, Chapter 2 · Jan 1 to today, +0.2 kg',
      'Friday, January 8, 80.6 kg, +0.2',
      'Sunday, January 3, 80.4 kg, −0.6',
      'December 2026, Chapter 1 · Dec 1 to Dec 31, 2026',
      'Tuesday, December 29, 2026, 81.0 kg',
    ]);
  });

  it('opens the chapter of a row', async () => {
    await openTimeline();

    await pressButtons(/^Friday/);

    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  });

  it('opens the editor of a row without a chapter', async () => {
    await openTimeline({ chapters: [] });

    await pressButtons(/^Friday/);

    expect(screen.getByRole('heading', { name: 'Edit weigh-in' })).toBeOnTheScreen();
  });

  it('says when a search finds nothing', async () => {
    await openTimeline();

    await pressButtons('Search');
    await enterText('Search the journal', 'marathon');

    expect(screen.getByText('No note, tag or chapter mentions “marathon”.')).toBeOnTheScreen();
  });
});

describe('chapters', () => {
  it('shows a saved reflection', async () => {
    await openTimeline();

    await pressButtons(/^January 2027/, 'Add reflection');
    await enterText('Reflection', 'A good month.');
    await pressButtons('Save');

    expect(screen.getByText('A good month.')).toBeOnTheScreen();
  });

  it('starts an open-ended chapter today', async () => {
    const { readStoredJournal } = await openTimeline();

    await pressButtons('Add', /^Start a new chapter/);
    await enterText('Title', 'Finding my pace');
    await pressButtons('Save');

    const { chapters } = await readStoredJournal();
    expect(chapters.map(({ title, startDate, endDate }) => [title, startDate, endDate])).toEqual([
      ['Finding my pace', '2027-01-08', undefined],
    ]);
  });

  it('names the chapter that a new range overlaps', async () => {
    await openTimeline({ chapters: [buildChapter({ title: 'Winter' })] });

    await pressButtons('Add', /^Start a new chapter/, 'Save');

    expect(screen.getByText(/These dates overlap “Winter”/)).toBeOnTheScreen();
  });

  it('keeps the weigh-ins of a deleted chapter under No chapter', async () => {
    await openTimeline();

    await pressButtons(/^January 2027/, 'Edit chapter', 'Delete chapter', 'Delete');

    expect(screen.getByRole('heading', { name: 'No chapter' })).toBeOnTheScreen();
    expect(listRowNames()).toEqual(['Friday, January 8, 80.0 kg']);
  });

  it('returns to the Timeline when a chapter disappears with its last weigh-in', async () => {
    await openTimeline();

    await pressButtons(/^Friday/, /^Friday/, 'Delete weigh-in', 'Delete');

    expect(screen.getByText('Your story starts here')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  const photo = buildPhoto();
  const weighIns = [buildWeighIn({ photos: [photo] })];

  async function showMissingPhoto() {
    const app = await openTimeline({
      weighIns,
      configureServices: ({ photoLibrary }) => photoLibrary.deletePhoto(photo.assetId),
    });
    await loadImages();
    return app;
  }

  it('opens the viewer from the grid', async () => {
    await openTimeline({ weighIns });

    await pressButtons('Show photo grid', 'Photo from Jan 8');

    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  it('reveals a blurred photo on the first tap', async () => {
    await openTimeline({ weighIns, profile: { blurPhotos: true } });

    await pressButtons('Photo from Jan 8, blurred');

    expect(screen.getByRole('button', { name: 'Photo from Jan 8' })).toBeOnTheScreen();
  });

  it('blurs a revealed photo again when the app is deactivated', async () => {
    const { services } = await openTimeline({ weighIns, profile: { blurPhotos: true } });
    await pressButtons('Photo from Jan 8, blurred');

    await runAndSettle(services.appLifecycle.emitDeactivation);

    expect(screen.getByRole('button', { name: 'Photo from Jan 8, blurred' })).toBeOnTheScreen();
  });

  it('keeps the reference of a photo that fails to load', async () => {
    const { readStoredJournal } = await showMissingPhoto();

    expect((await readStoredJournal()).weighIns[0].photos).toEqual([photo]);
  });

  it('relinks a missing photo', async () => {
    const replacement = buildPhoto({ width: 600 });
    const { services, readStoredJournal } = await showMissingPhoto();
    services.photoLibrary.state.photos = [replacement];

    await pressButtons(/^Relink missing/, 'Relink');
    await pressControl('checkbox', /^Photo taken/);

    expect((await readStoredJournal()).weighIns[0].photos).toEqual([replacement]);
  });

  it('removes a missing photo', async () => {
    const { readStoredJournal } = await showMissingPhoto();

    await pressButtons(/^Relink missing/, 'Remove photo');

    expect((await readStoredJournal()).weighIns[0].photos).toEqual([]);
  });
});
