import { screen } from '@testing-library/react-native';
import { buildWeighIn, getTimestampDaysAgo } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import {
  enterText,
  pressButtons,
  pressControl,
  pressElement,
  runAndSettle,
} from '../../../test/screenActions';

const WEIGHT_LABEL = 'Weight in kilograms';

async function openNewWeighIn(options = {}) {
  const app = await renderApp(options);
  await pressButtons('Add weigh-in');
  return app;
}

async function openStoredWeighIn(weighIn, options = {}) {
  const app = await renderApp({ weighIns: [weighIn], ...options });
  await pressButtons('Add a photo to this weigh-in');
  return app;
}

async function saveWeight(text) {
  await enterText(WEIGHT_LABEL, text);
  await pressButtons('Save');
}

describe('a new weigh-in', () => {
  it('saves the last weight with two taps', async () => {
    const weighIns = [buildWeighIn({ measuredAt: getTimestampDaysAgo(1), weightKg: 81.5 })];
    const { readStoredJournal } = await renderApp({ weighIns });

    await pressButtons('Add weigh-in', 'Save');

    expect((await readStoredJournal()).weighIns[1]).toMatchObject({
      measuredAt: '2027-01-08T09:00:00+00:00',
      weightKg: 81.5,
    });
  });

  it('steps the weight by 0.1', async () => {
    await openNewWeighIn({ weighIns: [buildWeighIn({ weightKg: 80 })] });

    await pressButtons('Decrease weight');

    expect(screen.getByLabelText(WEIGHT_LABEL)).toHaveDisplayValue('79.9');
  });

  it('stores stones and pounds as kilograms', async () => {
    const { readStoredJournal } = await openNewWeighIn({ profile: { unit: 'st' } });

    await enterText('Weight in stones', '13');
    await enterText('Weight in pounds', '9.8');
    await pressButtons('Save');

    expect((await readStoredJournal()).weighIns[0].weightKg).toBe(87);
  });

  it('stores the optional fields', async () => {
    const { readStoredJournal } = await openNewWeighIn();

    await pressControl('checkbox', 'Proud');
    await enterText('Note', ' Slept well ');
    await pressButtons('Body fat and lean mass');
    await enterText('Body fat', '31,5');
    await enterText('Lean mass in kilograms', '55');
    await saveWeight('80');

    expect((await readStoredJournal()).weighIns[0]).toMatchObject({
      tagIds: ['mood-proud'],
      note: 'Slept well',
      bodyFatPct: 31.5,
      leanKg: 55,
    });
  });

  it('stores a backdated time with the UTC offset of that date', async () => {
    const { readStoredJournal } = await openNewWeighIn({ timeZoneName: 'America/New_York' });

    await pressButtons(/^Date/, /choose month and year/, 'Previous year', 'July 2026', /July 4,/);
    await pressButtons(/^Time,/);
    await enterText('Time of day', '23:30');
    await pressButtons('Done');
    await saveWeight('80');

    expect((await readStoredJournal()).weighIns[0].measuredAt).toBe('2026-07-04T23:30:00-04:00');
  });

  it('disables dates after today', async () => {
    await openNewWeighIn();

    await pressButtons(/^Date/);

    expect(screen.getByRole('button', { name: 'Saturday, January 9' })).toBeDisabled();
  });

  it('stores one record for a double tap on Save', async () => {
    const { readStoredJournal } = await openNewWeighIn();
    await enterText(WEIGHT_LABEL, '80');

    await pressElement(screen.getByRole('button', { name: 'Save' }), { tapCount: 2 });

    expect((await readStoredJournal()).weighIns).toHaveLength(1);
  });
});

describe('invalid input', () => {
  it('shows the range in the unit of the profile', async () => {
    await openNewWeighIn({ profile: { unit: 'lb' } });

    await pressButtons('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a weight between 44.1 and 881.8 lb.',
    );
  });

  it('keeps the typed text', async () => {
    await openNewWeighIn();

    await saveWeight('19.9');

    expect(screen.getByLabelText(WEIGHT_LABEL)).toHaveDisplayValue('19.9');
  });

  it('asks about a weight more than 10% from a recent one', async () => {
    await openNewWeighIn({ weighIns: [buildWeighIn({ weightKg: 80 })] });

    await saveWeight('88.1');

    expect(screen.getByText('Is 88.1 kg right?')).toBeOnTheScreen();
  });

  it('saves an implausible weight once it is confirmed', async () => {
    await openNewWeighIn({ weighIns: [buildWeighIn({ weightKg: 80 })] });

    await saveWeight('88.1');
    await pressButtons('Yes, save it');

    expect(screen.getByLabelText(/^Latest: 88.1 kg/)).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  async function failSave() {
    const app = await openNewWeighIn();
    app.services.sqlFaults.failNextWrite();
    await saveWeight('80.4');
    await screen.findByRole('button', { name: 'Try again' });
    return app;
  }

  it('is reported', async () => {
    await failSave();

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  });

  it('keeps the input', async () => {
    await failSave();

    await pressButtons('Not now');

    expect(screen.getByLabelText(WEIGHT_LABEL)).toHaveDisplayValue('80.4');
  });

  it('stores nothing', async () => {
    const { readStoredJournal } = await failSave();

    expect(await readStoredJournal()).toMatchObject({ weighIns: [], chapters: [] });
  });

  it('succeeds on retry', async () => {
    await failSave();

    await pressButtons('Try again');

    expect(await screen.findByLabelText(/^Latest: 80.4 kg/)).toBeOnTheScreen();
  });
});

describe('a stored weigh-in', () => {
  it('keeps the exact values of untouched fields', async () => {
    const values = {
      measuredAt: '2027-01-07T23:59:41-08:00',
      weightKg: 81.65,
      bodyFatPct: 31.27,
      leanKg: 56.12,
    };
    const { readStoredJournal } = await openStoredWeighIn(buildWeighIn(values));

    await enterText('Note', 'Edited');
    await pressButtons('Save');

    expect((await readStoredJournal()).weighIns).toMatchObject([{ ...values, note: 'Edited' }]);
  });

  it('shows no time for a date-only weigh-in', async () => {
    await openStoredWeighIn(buildWeighIn({ isDateOnly: true }));

    expect(screen.getByRole('button', { name: 'Time, Add time' })).toBeOnTheScreen();
  });

  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('after %s in the deletion sheet, leaves %i weigh-ins', async (buttonName, expectedCount) => {
    const { readStoredJournal } = await openStoredWeighIn(buildWeighIn());

    await pressButtons('Delete weigh-in', buttonName);

    expect((await readStoredJournal()).weighIns).toHaveLength(expectedCount);
  });
});

describe('leaving', () => {
  it('closes an unchanged form without a confirmation', async () => {
    await openNewWeighIn();

    await pressButtons('Close');

    expect(screen.getByText('Log your first weigh-in.')).toBeOnTheScreen();
  });

  it('asks before Android Back discards a change', async () => {
    const { services } = await openNewWeighIn();
    await enterText(WEIGHT_LABEL, '80');

    await runAndSettle(services.backButton.pressBack);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
