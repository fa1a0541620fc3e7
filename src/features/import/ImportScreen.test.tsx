import { screen } from '@testing-library/react-native';
import { buildFile, readFixture, type FileContent } from '../../../test/importFiles';
import { renderApp } from '../../../test/renderApp';
import {
  pressButtons,
  pressControl,
  pressElement,
  runAndSettle,
} from '../../../test/screenActions';
import type { PickedFile } from '../../services/FileStore';

const LINES = ['Date,Weight (lb),BMI', '2026-03-14,200,29', '2026-03-15,199,29'];

async function pickFile(pickedFile: PickedFile | undefined) {
  const app = await renderApp();
  app.services.fileStore.state.pickedFile = pickedFile;
  await pressButtons(/^Import a file/);
  return app;
}

function openFile(content: FileContent) {
  return pickFile(buildFile(content));
}

function expectHeading(name: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('choosing a file', () => {
  it('offers the sources after the picker is cancelled', async () => {
    await pickFile(undefined);

    expectHeading('Bring your history');
  });

  it('says how to get a CSV from a ZIP', async () => {
    await openFile(Uint8Array.of(0x50, 0x4b, 0x03, 0x04, 0xff));

    expect(screen.getByText(/unzip it in your Files app/)).toBeOnTheScreen();
  });

  it('reports a file that cannot be opened', async () => {
    await pickFile({ ...buildFile(LINES), readBytes: () => Promise.reject(new Error('EIO')) });

    expect(screen.getByText('Couldn’t open that file')).toBeOnTheScreen();
  });

  it('shows progress while a large file loads', async () => {
    await pickFile({
      name: 'weight.csv',
      sizeBytes: 2_000_000,
      readBytes: () => new Promise(() => undefined),
    });

    expect(screen.getByRole('progressbar', { name: 'Reading your file' })).toBeOnTheScreen();
  });
});

describe('the mapping', () => {
  it('does not continue without the unit', async () => {
    await openFile(['Date,Weight', '2026-03-14,150']);

    await pressButtons('Preview');

    expect(screen.getByText(/^Choose the unit/)).toBeOnTheScreen();
  });

  it.each([
    ['Pounds', 'Date,Weight\n2026-03-14,150', 'Weight: 150 lb is read as 68.0 kg'],
    ['Me (kg)', 'Date,Aim (kg),Me (kg)\n2026-03-14,70.0,80', 'Weight: 80 kg is read as 80.0 kg'],
    [
      'None',
      'Date,Aim weight,Shot\n2026-03-14,70,Wegovy 1 mg',
      'Shot: Wegovy 1 mg is read as Wegovy 1 mg',
    ],
    ['Apr 3, 2026', 'Date,Kg\n03/04/2026,80', 'Date: 03/04/2026 is read as Apr 3, 2026'],
    [
      'Profile B',
      'Date,Kg,User\n2026-03-14,80,Profile A\n2026-03-14,60,Profile B',
      'Weight: 60 kg is read as 60.0 kg',
    ],
  ])('applies the answer %s', async (answer, content, expectedLabel) => {
    await openFile(content);

    await pressControl('radio', answer);
    await pressButtons('Preview');

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('reads an unquoted 91,4 as one number after a question', async () => {
    await openFile(['Date,Kg,Body fat', '2026-03-14,91,4']);

    await pressControl('radio', /^Yes, one number/);

    expect(screen.getByLabelText('Weight: 91,4 kg is read as 91.4 kg')).toBeOnTheScreen();
  });

  it('takes the unit from a column that the user chooses', async () => {
    await openFile(['Date,Weight (kg),Evening (lb)', '2026-03-14,80,200']);

    await pressButtons('Change columns', 'Weight, Weight (kg), 80');
    await pressControl('radio', 'Evening (lb), 200');
    await pressButtons('Preview');

    expect(screen.getByLabelText('Weight: 200 lb is read as 90.7 kg')).toBeOnTheScreen();
  });

  it('returns to the preview on Android Back', async () => {
    const { services } = await openFile(LINES);
    await pressButtons('Change columns');

    await runAndSettle(services.backButton.pressBack);

    expectHeading('2 weigh-ins ready');
  });

  it('mentions no medication with GLP-1 mode off', async () => {
    await openFile(LINES);

    await pressButtons('Change columns');

    expect(screen.queryByText(/shot|medication|dose/i)).not.toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('stores nothing', async () => {
    const { readStoredJournal } = await openFile(LINES);

    expect((await readStoredJournal()).weighIns).toEqual([]);
  });

  it('names the columns that are not read', async () => {
    await openFile(LINES);

    expect(screen.getByLabelText('1 other column: BMI')).toBeOnTheScreen();
  });

  it('lists every error on request', async () => {
    await openFile([...LINES, ...Array(6).fill('2026-03-16,NaN')]);

    await pressButtons('See all 6 errors');

    expect(await screen.findByText('Row 9')).toBeOnTheScreen();
  });

  it('says that shots turn on GLP-1 mode', async () => {
    await openFile(readFixture('shotsy-uk.csv'));

    expect(screen.getByText(/turns on GLP‑1 mode/)).toBeOnTheScreen();
  });
});

describe('confirming', () => {
  it('imports once after a double tap', async () => {
    await openFile(readFixture('shotsy-uk.csv'));

    await pressElement(screen.getByRole('button', { name: /^Import 8/ }), { tapCount: 2 });

    expectHeading('8 weigh-ins and 3 shots imported');
  });

  it('imports on a retry after a failed write', async () => {
    const { services } = await openFile(LINES);
    services.sqlFaults.failNextWrite();

    await pressButtons('Import 2 weigh-ins');
    await pressElement(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('2 weigh-ins imported')).toBeOnTheScreen();
  });

  it('removes the records on Undo', async () => {
    const { readStoredJournal } = await openFile(LINES);

    await pressButtons('Import 2 weigh-ins', 'Undo import');

    expect((await readStoredJournal()).weighIns).toEqual([]);
  });

  it('finds nothing new when the next file is the same', async () => {
    await openFile(LINES);

    await pressButtons('Import 2 weigh-ins', /^Import another file/);

    expectHeading('Nothing new');
  });
});
