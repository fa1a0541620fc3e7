import { screen, within } from '@testing-library/react-native';
import { buildInjection, buildPhoto } from '../../../test/builders';
import { renderApp, type RenderOptions } from '../../../test/renderApp';
import { loadImages, pressButtons, pressControl, pressElement } from '../../../test/screenActions';
import { getCard, openShareCard } from '../../../test/shareCardActions';
import { buildWeighInOn } from '../../../test/storyBuilders';

const PHOTO = buildPhoto();
const WEIGH_INS = [
  buildWeighInOn('2026-11-02', 100),
  buildWeighInOn('2026-11-20', 99),
  buildWeighInOn('2027-01-08', 97.2, { photos: [PHOTO] }),
];

async function renderBuilder(options: RenderOptions = {}) {
  const { services } = await renderApp({ weighIns: WEIGH_INS, ...options });
  await openShareCard();
  return { services, files: services.fileStore.state };
}

function queryCardPhoto() {
  return within(getCard()).queryByTestId(/^photo-/, { includeHiddenElements: true });
}

describe('the share card builder', () => {
  it('starts without the photo', async () => {
    await renderBuilder();

    expect(queryCardPhoto()).not.toBeOnTheScreen();
  });

  it('starts in the wellness theme in GLP-1 mode', async () => {
    await renderBuilder({ profile: { glp1Mode: true } });

    expect(screen.getByRole('radio', { name: 'Wellness' })).toBeChecked();
  });

  it('offers no GLP-1 theme with GLP-1 mode off', async () => {
    await renderBuilder({ injections: [buildInjection()] });

    expect(screen.queryByRole('radio', { name: 'GLP-1' })).not.toBeOnTheScreen();
  });

  it('shows the exact weights once they are switched on', async () => {
    await renderBuilder();

    await pressControl('switch', 'Show exact weight');

    expect(getCard()).toHaveTextContent(/100\.0 kg to 97\.2 kg/);
  });

  it('omits the app name once it is switched off', async () => {
    await renderBuilder();

    await pressControl('switch', 'Show app name');

    expect(getCard()).not.toHaveTextContent(/Weight Journal/);
  });

  it('changes one date of a comparison', async () => {
    await renderApp({ weighIns: WEIGH_INS });
    await openShareCard(/^Comparison/);

    await pressButtons(/^Before/, /November 20, 2026/);

    expect(getCard()).toHaveTextContent(/−1\.8 kg/);
  });

  it('removes a photo that fails to load from the card', async () => {
    const { services } = await renderBuilder();
    services.photoLibrary.deletePhoto(PHOTO.assetId);
    const cardWithoutPhoto = JSON.stringify(getCard().toJSON(), ['type', 'children']);

    await pressControl('switch', 'Show photo');
    await loadImages();

    expect(JSON.stringify(getCard().toJSON(), ['type', 'children'])).toBe(cardWithoutPhoto);
  });

  it('reports a photo that fails to load', async () => {
    const { services } = await renderBuilder();
    services.photoLibrary.deletePhoto(PHOTO.assetId);

    await pressControl('switch', 'Show photo');
    await loadImages();

    expect(screen.getByText('1 photo couldn’t be loaded')).toBeOnTheScreen();
  });
});

describe('sharing a card', () => {
  it('shares one PNG for a double tap', async () => {
    const { files } = await renderBuilder();

    await pressElement(screen.getByRole('button', { name: 'Share' }), { tapCount: 2 });

    expect(files.exportedFiles).toMatchObject([{ mimeType: 'image/png' }]);
  });

  it('captures nothing while the photo is loading', async () => {
    const { files } = await renderBuilder();
    await pressControl('switch', 'Show photo');

    await pressButtons('Share');

    expect(files.exportedFiles).toEqual([]);
  });

  it('captures once the photo has loaded', async () => {
    const { files } = await renderBuilder();
    await pressControl('switch', 'Show photo');
    await loadImages();

    await pressButtons('Share');

    expect(files.exportedFiles).toHaveLength(1);
  });

  it('is silent when the share sheet is cancelled', async () => {
    const { files } = await renderBuilder();
    files.exportOutcome = 'cancelled';

    await pressButtons('Share');

    expect(screen.queryByText('Couldn’t share')).not.toBeOnTheScreen();
  });

  it('reports a failed capture', async () => {
    const { services } = await renderBuilder();
    services.viewCapture.capturePng = () => Promise.reject(new Error('Injected capture failure'));

    await pressButtons('Share');

    expect(screen.getByText('Couldn’t share')).toBeOnTheScreen();
  });

  it('shares on a retry after a failure', async () => {
    const { files } = await renderBuilder();
    files.exportOutcome = 'failed';
    await pressButtons('Share');
    files.exportOutcome = 'completed';

    await pressButtons('Try again');

    expect(files.exportedFiles).toHaveLength(1);
  });
});

describe('the milestone offer', () => {
  it('opens the card of the milestone', async () => {
    await renderApp({ weighIns: WEIGH_INS });

    await pressButtons('Make a card');

    expect(getCard()).toHaveTextContent(/−2\.5 kg/);
  });

  it.each(['Make a card', 'Dismiss'])('does not return after "%s"', async (buttonName) => {
    const { relaunchApp } = await renderApp({ weighIns: WEIGH_INS });
    await pressButtons(buttonName);

    await relaunchApp();

    expect(screen.queryByText(/^Milestone/)).not.toBeOnTheScreen();
  });
});
