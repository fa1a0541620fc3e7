import { screen } from '@testing-library/react-native';
import { buildChapter, buildInjection, buildPhoto } from '../../../test/builders';
import { renderApp, type RenderOptions } from '../../../test/renderApp';
import { loadImages, openTab, pressButtons, pressControl } from '../../../test/screenActions';
import { getCard } from '../../../test/shareCardActions';
import { buildWeighInOn } from '../../../test/storyBuilders';

const FIRST_PHOTO = buildPhoto();
const SECOND_PHOTO = buildPhoto();
const JOURNAL = {
  chapters: [
    buildChapter({
      title: 'Autumn walks',
      reflection: 'The hill got shorter.',
      startDate: '2026-10-01',
      endDate: '2026-10-31',
    }),
    buildChapter({ title: 'A month away', startDate: '2026-11-01', endDate: '2026-11-30' }),
    buildChapter({ title: 'New year' }),
  ],
  weighIns: [
    buildWeighInOn('2026-10-01', 100, { photos: [FIRST_PHOTO], tagIds: ['training-walk'] }),
    buildWeighInOn('2026-10-30', 97, { photos: [SECOND_PHOTO], tagIds: ['glp1-nausea'] }),
    buildWeighInOn('2027-01-02', 96),
  ],
  injections: [buildInjection({ injectedAt: '2026-10-02T08:00:00+00:00' })],
};

async function openStory(options: RenderOptions = {}) {
  await renderApp({ ...JOURNAL, ...options });
  await pressButtons(/^From the start/);
}

async function openRecap(options: RenderOptions = {}) {
  await renderApp({ ...JOURNAL, ...options });
  await pressButtons(/^Year in review/);
  await pressControl('radio', /^2026/);
}

async function openRecapSummary(options: RenderOptions = {}) {
  await openRecap(options);
  await pressButtons(...Array(5).fill('Next page'));
}

describe('StoryScreen', () => {
  it('starts with the summary of the first chapter', async () => {
    await openStory();

    for (const expectedText of ['Autumn walks', '97.0 kg', '−3.0 kg', 'The hill got shorter.']) {
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  });

  it('returns to Home after the last page', async () => {
    await openStory();

    await pressButtons('Next page', 'Next page', 'Finish');

    expect(screen.getByRole('heading', { name: 'Your story' })).toBeOnTheScreen();
  });

  it('has a page for a chapter without weigh-ins', async () => {
    await openStory();

    await pressButtons('Next page');

    expect(screen.getByText('A chapter without the scale.')).toBeOnTheScreen();
  });

  it('turns back from the chapter at which it was started', async () => {
    await renderApp(JOURNAL);
    await openTab('Timeline', /^New year/, 'Play story');

    await pressButtons('Previous page');

    expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
  });

  it('jumps to a chapter from the list', async () => {
    await openStory();

    await pressButtons(/choose a chapter$/, /^New year/);

    expect(screen.getByRole('heading', { name: 'New year' })).toBeOnTheScreen();
  });

  it('replaces a missing photo with the chapter’s next one', async () => {
    await openStory({
      configureServices: ({ photoLibrary }) => photoLibrary.deletePhoto(FIRST_PHOTO.assetId),
    });

    await loadImages();

    expect(screen.getByTestId(`photo-${SECOND_PHOTO.assetId}`)).toBeOnTheScreen();
  });

  it('reveals a blurred photo on request', async () => {
    await openStory({ profile: { blurPhotos: true } });

    await pressButtons('Show photo');

    expect(screen.getByTestId(`photo-${FIRST_PHOTO.assetId}`)).toHaveProp('blurRadius', 0);
  });
});

describe('RecapScreen', () => {
  it('ends with the figures of the chosen year', async () => {
    await openRecapSummary({ profile: { glp1Mode: true } });

    expect(screen.getAllByRole('group').map(({ props }) => props['aria-label'])).toEqual([
      'Best month: October',
      'Weigh-ins: 2',
      'Shots: 1',
      'Photos: 2',
    ]);
  });

  it('mentions no medication with GLP-1 mode off', async () => {
    await openRecapSummary();

    expect(screen.queryByText(/shot|nausea/i)).not.toBeOnTheScreen();
  });

  it('describes a year of gain without judgment', async () => {
    const weighIns = [
      buildWeighInOn('2026-02-01', 80),
      buildWeighInOn('2026-11-01', 84),
      buildWeighInOn('2027-01-02', 84),
    ];
    await openRecap({ weighIns });

    await pressButtons('Next page');

    expect(screen.getByText(/^Bodies change as life does/)).toBeOnTheScreen();
  });

  it('opens the only year without asking', async () => {
    await renderApp({ weighIns: [buildWeighInOn('2027-01-02', 84)] });

    await pressButtons(/^Year in review/);

    expect(screen.getByRole('heading', { name: 'Your year so far' })).toBeOnTheScreen();
  });

  it('shares the year through the card builder', async () => {
    await openRecapSummary();

    await pressButtons('Share my year');

    expect(getCard()).toHaveTextContent(/My 2026, in one chapter/);
  });
});
