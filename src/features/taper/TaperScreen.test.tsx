import { getDefaultNormalizer, screen } from '@testing-library/react-native';
import { buildWeighInSequence, NOW } from '../../../test/builders';
import { buildCheckIn, buildDoseHistory, GLP1_PROFILE } from '../../../test/doseBuilders';
import { renderApp } from '../../../test/renderApp';
import {
  enterText,
  openTab,
  pressButtons,
  pressControl,
  runAndSettle,
} from '../../../test/screenActions';

const HISTORIES = {
  planned: buildDoseHistory({ injectionDaysAgo: 2, stopDaysAgo: -67 }),
  active: buildDoseHistory({ injectionDaysAgo: 2, stopDaysAgo: -40 }),
  endingToday: buildDoseHistory({ injectionDaysAgo: 2, stopDaysAgo: 0 }),
  completed: buildDoseHistory({ injectionDaysAgo: 9, stopDaysAgo: 7 }),
  cancelled: buildDoseHistory({ injectionDaysAgo: 2, stopDaysAgo: 1, cancelledAt: NOW }),
  resumed: buildDoseHistory({ injectionDaysAgo: 2, stopDaysAgo: 7 }),
};

async function openTaper(options) {
  const app = await renderApp({ profile: GLP1_PROFILE, ...options });
  await openTab('Settings', /^Taper/);
  return app;
}

async function fillCheckIn() {
  await pressControl('radio', 'Hunger 4 of 5');
  await pressControl('radio', 'Up');
}

describe('Home', () => {
  it.each([
    ['planned', ['Log shot', 'Day 3 since last shot', 'Taper starts Jan 15']],
    [
      'active',
      ['Log shot', 'Log taper day', 'Day 3 since last shot', 'Taper step 1 of 2, every 10 days'],
    ],
    [
      'endingToday',
      ['Log shot', 'Log taper day', 'Day 3 since last shot', 'Your taper ends today'],
    ],
    ['completed', ['Log taper day', 'Day 8 off GLP-1']],
    ['cancelled', ['Log shot', 'Day 3 since last shot']],
    ['resumed', ['Log shot', 'Day 3 since last shot']],
  ])('shows the medication controls of the state %s', async (stateName, expectedTexts) => {
    await renderApp({ profile: GLP1_PROFILE, ...HISTORIES[stateName] });

    const texts = screen.getAllByText(/shot|taper|GLP-1/i).map(({ children }) => children.join(''));

    expect(texts.map(getDefaultNormalizer())).toEqual(expectedTexts);
  });
});

describe('the plan', () => {
  it('shows each step in the chart', async () => {
    await openTaper(HISTORIES.active);

    expect(screen.getByLabelText('2.5 mg, 14 days, January 18')).toBeOnTheScreen();
  });

  it('reports steps that are out of order', async () => {
    await openTaper(HISTORIES.planned);

    await pressButtons('Edit plan', /^Step 2 starts/, 'Previous month', /January 14/, 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/after Jan 15, when step 1 starts/);
  });

  it('reports a stop date before the last step', async () => {
    await openTaper(HISTORIES.active);

    await pressButtons('Edit plan', /^Stop date/, 'Previous month', /January 17/, 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t be before Jan 18/);
  });

  it('drops a removed step', async () => {
    const { readStoredJournal } = await openTaper(HISTORIES.active);

    await pressButtons('Edit plan', 'Remove step 1', 'Save');

    expect((await readStoredJournal()).taperPlans).toMatchObject([{ steps: [{ doseMg: 2.5 }] }]);
  });

  it('asks whether a dose above the product’s largest is in mg', async () => {
    await openTaper(HISTORIES.active);

    await pressButtons('Edit plan', 'Remove step 2');
    await enterText('Dose in mg', '40');
    await pressButtons('Save');

    expect(screen.getByText('Is 40 in mg?')).toBeOnTheScreen();
  });

  it('can be followed by a new plan after its cancellation', async () => {
    await openTaper(HISTORIES.active);

    await pressButtons('Cancel this plan', 'Cancel plan', 'Start a new plan');
    await enterText('Dose in mg', '3,75');
    await pressButtons(/^Stop date/, /January 29/, 'Save');

    expect(screen.getByText('3.75 mg until Jan 29')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await openTaper(HISTORIES.active);

    await pressButtons('Edit plan', 'Delete plan', 'Delete');

    expect(screen.getByText('No taper plan yet')).toBeOnTheScreen();
  });

  it('compares the latest weight with the weight at stopping', async () => {
    await openTaper({ ...HISTORIES.completed, weighIns: buildWeighInSequence([80, 82.5], 7) });

    expect(screen.getByText('2.5 kg above your stop weight')).toBeOnTheScreen();
  });
});

describe('a check-in', () => {
  it('is stored from Home', async () => {
    const { readStoredJournal } = await renderApp({ profile: GLP1_PROFILE, ...HISTORIES.active });

    await pressButtons('Log taper day');
    await fillCheckIn();
    await enterText('Note', 'Hungry by ten ');
    await pressButtons('Save');

    expect((await readStoredJournal()).taperCheckIns).toMatchObject([
      { date: '2027-01-08', hunger: 4, stability: 'up', note: 'Hungry by ten' },
    ]);
  });

  it('replaces the one of the same date in the hunger average', async () => {
    await openTaper({
      ...HISTORIES.active,
      taperCheckIns: [buildCheckIn(1, 1), buildCheckIn(0, 1)],
    });

    await fillCheckIn();
    await pressButtons('Save check-in');

    expect(screen.getByText('Average 2.5')).toBeOnTheScreen();
  });

  it('requires a hunger rating', async () => {
    await openTaper(HISTORIES.active);

    await pressButtons('Save check-in');

    expect(screen.getByText('Choose how hungry you felt.')).toBeOnTheScreen();
  });

  it('is stored for an earlier date', async () => {
    const { readStoredJournal } = await openTaper(HISTORIES.active);

    await pressButtons('Add an earlier day', 'Tuesday, January 5');
    await fillCheckIn();
    await pressButtons('Save');

    expect((await readStoredJournal()).taperCheckIns).toMatchObject([{ date: '2027-01-05' }]);
  });

  it('starts empty again after midnight', async () => {
    const { services } = await openTaper({
      ...HISTORIES.active,
      taperCheckIns: [buildCheckIn(0, 2)],
    });

    await runAndSettle(() => services.clock.advanceDays(1));

    expect(screen.getByLabelText('Hunger 2 of 5')).not.toBeChecked();
  });

  it('keeps its date when it was started before midnight', async () => {
    const { services, readStoredJournal } = await openTaper(HISTORIES.active);
    await fillCheckIn();

    await runAndSettle(() => services.clock.advanceDays(1));
    await pressButtons('Save check-in');

    expect((await readStoredJournal()).taperCheckIns).toMatchObject([{ date: '2027-01-08' }]);
  });

  it('requires a confirmation to be discarded', async () => {
    await openTaper(HISTORIES.active);
    await fillCheckIn();

    await pressButtons('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('stays saved when its rating is selected again', async () => {
    await openTaper({ ...HISTORIES.active, taperCheckIns: [buildCheckIn(0, 2)] });

    await pressControl('radio', 'Hunger 2 of 5');

    expect(screen.getByRole('button', { name: 'Saved for today' })).toBeOnTheScreen();
  });

  it('can be opened without a plan', async () => {
    await openTaper({ taperCheckIns: [buildCheckIn(1, 2)] });

    await pressButtons(/^Thursday, January 7/);

    expect(screen.getByLabelText('Hunger 2 of 5')).toBeChecked();
  });

  it('is deleted from the full list', async () => {
    const taperCheckIns = [5, 4, 3, 2, 1].map((daysAgo) => buildCheckIn(daysAgo, 2));
    await openTaper({ ...HISTORIES.active, taperCheckIns });

    await pressButtons('See all check-ins', /^Sunday, January 3/, 'Delete check-in', 'Delete');

    expect(screen.getAllByText('Hunger 2')).toHaveLength(4);
  });

  it('offers to create a plan when a link opens it without one', async () => {
    const { services } = await renderApp({ profile: GLP1_PROFILE });

    await runAndSettle(() => services.linking.openLink('weightjournal://taper-check-in'));

    expect(screen.getByRole('button', { name: 'Create a plan' })).toBeOnTheScreen();
  });
});
