import { screen } from '@testing-library/react-native';
import { buildFile } from '../importFiles';
import { renderApp } from '../renderApp';
import { openTab, pressButtons } from '../screenActions';

const CSV_TEXT = `Date,Weight (kg)
2026-12-01,90.0
2026-12-02,89.8
2026-12-03,89.9
2026-12-04,89.6
2026-12-05,heavy
2026-12-06,89.4
2026-12-07,89.5
2026-12-08,89.1
2026-12-09,89.0
2026-12-10,88.8`;

async function openImportPreview() {
  const app = await renderApp();
  app.services.fileStore.state.pickedFile = buildFile(CSV_TEXT);
  await openTab('Settings', 'Import', /^Import a file/);
  return app;
}

describe('Acceptance check 9: a CSV with 10 rows, one of them malformed', () => {
  it('reports 9 valid rows beside 1 error in the preview', async () => {
    await openImportPreview();

    expect(screen.getByLabelText('New: 9')).toBeOnTheScreen();
    expect(screen.getByLabelText('Errors: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Row 6: “heavy” isn’t a weight.')).toBeOnTheScreen();
  });

  it('adds 9 weigh-ins on confirmation', async () => {
    const { readStoredJournal } = await openImportPreview();

    await pressButtons('Import 9 weigh-ins');

    const { weighIns } = await readStoredJournal();
    expect(weighIns.map(({ weightKg }) => weightKg)).toEqual([
      90, 89.8, 89.9, 89.6, 89.4, 89.5, 89.1, 89, 88.8,
    ]);
  });
});
