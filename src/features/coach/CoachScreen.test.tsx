import { screen, within } from '@testing-library/react-native';
import { buildWeighInSequence } from '../../../test/builders';
import { COACH_JOURNAL, SECTION_PATTERNS } from '../../../test/coachJournal';
import { renderApp, type RenderOptions } from '../../../test/renderApp';
import { pressButtons, pressControl } from '../../../test/screenActions';
import { SECTION_LABELS } from '../../domain/coach/coachSections';

const SHARE_BUTTON = 'Share image and CSV';

async function openCoachScreen(options: RenderOptions = COACH_JOURNAL) {
  const { services } = await renderApp({ profile: { glp1Mode: true }, ...options });
  await pressButtons(/^Coach summary/);
  const { exportedFiles } = services.fileStore.state;

  /** Shares the summary, and reports which of its files contain `pattern`. */
  async function findInSharedFiles(pattern: RegExp) {
    await pressButtons(SHARE_BUTTON);
    return {
      isInImage:
        getCardQueries().queryAllByText(pattern, { includeHiddenElements: true }).length > 0,
      isInCsv: pattern.test(Buffer.from(exportedFiles.at(-1).bytes).toString()),
    };
  }
  return { services, exportedFiles, findInSharedFiles };
}

function getCardQueries() {
  return within(screen.getByTestId('captured-card'));
}

describe('sections', () => {
  it('puts every selected section in both files', async () => {
    const { findInSharedFiles } = await openCoachScreen();

    await pressControl('checkbox', 'Notes');

    for (const pattern of Object.values(SECTION_PATTERNS)) {
      expect(await findInSharedFiles(pattern)).toEqual({ isInImage: true, isInCsv: true });
    }
  });

  it.each(Object.entries(SECTION_PATTERNS))(
    'puts unselected %s in neither file',
    async (section, pattern) => {
      const { findInSharedFiles } = await openCoachScreen();
      await pressControl('checkbox', 'Notes');

      await pressControl('checkbox', SECTION_LABELS[section]);

      expect(await findInSharedFiles(pattern)).toEqual({ isInImage: false, isInCsv: false });
    },
  );

  it('leaves notes out by default', async () => {
    const { findInSharedFiles } = await openCoachScreen();

    expect(await findInSharedFiles(/note/i)).toEqual({ isInImage: false, isInCsv: false });
  });

  it('describes the chart in text', async () => {
    await openCoachScreen();

    expect(screen.getByLabelText('Weight chart, from 83.7 kg to 81.3 kg')).toBeOnTheScreen();
  });

  it('removes an unselected chart', async () => {
    await openCoachScreen();

    await pressControl('checkbox', 'Chart');

    expect(screen.queryByLabelText(/^Weight chart/)).not.toBeOnTheScreen();
  });

  it('shares nothing about medication with GLP-1 mode off', async () => {
    const { findInSharedFiles } = await openCoachScreen({
      ...COACH_JOURNAL,
      profile: { glp1Mode: false },
    });

    expect(await findInSharedFiles(/Zepbound|dose|Nausea|Vomiting|taper/i)).toEqual({
      isInImage: false,
      isInCsv: false,
    });
  });

  it('offers only the sections that have data', async () => {
    await openCoachScreen({ weighIns: buildWeighInSequence([80]) });

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Weights');
  });

  it('cannot share an empty selection', async () => {
    await openCoachScreen({ weighIns: buildWeighInSequence([81, 80], 7) });

    await pressControl('checkbox', 'Weights');

    expect(screen.getByRole('button', { name: SHARE_BUTTON })).toBeDisabled();
  });
});

describe('date range', () => {
  const weighIns = buildWeighInSequence([90, 85, 80], 200);

  it('starts at three months', async () => {
    await openCoachScreen({ weighIns });

    expect(getCardQueries().getByText('Oct 8, 2026 to Jan 8, 2027 · 93 days')).toBeOnTheScreen();
  });

  it('starts All at the first record', async () => {
    await openCoachScreen({ weighIns });

    await pressControl('radio', 'All');

    expect(getCardQueries().getByText('Dec 4, 2025 to Jan 8, 2027 · 401 days')).toBeOnTheScreen();
  });

  it('takes its start from the calendar', async () => {
    await openCoachScreen({ weighIns });

    await pressButtons(/^From /, /October 20, 2026/);

    expect(getCardQueries().getByText('Oct 20, 2026 to Jan 8, 2027 · 81 days')).toBeOnTheScreen();
  });

  it('has its own state without records', async () => {
    await openCoachScreen({ weighIns });

    await pressButtons(/^To /, /January 5/);

    expect(screen.getByText('Nothing on these dates')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('hands both files to one share sheet', async () => {
    const { services } = await openCoachScreen();
    const shareFiles = jest.spyOn(services.shareSheet, 'shareFiles');

    await pressButtons(SHARE_BUTTON);

    expect(shareFiles.mock.calls[0][0]).toMatchObject([
      { name: 'coach-summary-2027-01-08-090000.png', mimeType: 'image/png' },
      { name: 'coach-summary-2027-01-08-090000.csv', mimeType: 'text/csv' },
    ]);
  });

  it('is silent about a cancellation', async () => {
    const { services } = await openCoachScreen();
    services.fileStore.state.exportOutcome = 'cancelled';

    await pressButtons(SHARE_BUTTON);

    expect(screen.queryByText('Couldn’t share')).not.toBeOnTheScreen();
  });

  it('can be retried after a failed capture', async () => {
    const { services, exportedFiles } = await openCoachScreen();
    jest.spyOn(services.viewCapture, 'capturePng').mockRejectedValueOnce(new Error('Injected'));

    await pressButtons(SHARE_BUTTON, 'Try again');

    expect(exportedFiles).toHaveLength(2);
  });
});
