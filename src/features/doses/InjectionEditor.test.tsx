import { screen } from '@testing-library/react-native';
import { buildInjectionDaysAgo, GLP1_PROFILE } from '../../../test/doseBuilders';
import { renderApp } from '../../../test/renderApp';
import {
  enterText,
  openTab,
  pressButtons,
  pressControl,
  pressElement,
} from '../../../test/screenActions';

async function openNewInjection(injections = [buildInjectionDaysAgo(7, { site: 'Left arm' })]) {
  const app = await renderApp({ profile: GLP1_PROFILE, injections });
  await pressButtons('Log shot');
  return app;
}

async function openStoredInjection(overrides = {}) {
  const app = await renderApp({
    profile: GLP1_PROFILE,
    injections: [buildInjectionDaysAgo(2, overrides)],
  });
  await openTab('Timeline', /Zepbound/);
  return app;
}

async function chooseDrug(name: string | RegExp) {
  await pressButtons(/^Medication/);
  await pressControl('radio', name);
}

async function saveTypedDose(text: string) {
  await pressButtons('Other dose');
  await enterText('Dose in mg', text);
  await pressButtons('Save');
}

describe('a new injection', () => {
  it('stores what was entered', async () => {
    const { readStoredJournal } = await openNewInjection();

    await pressButtons(/^Date/, 'Thursday, January 7');
    await pressControl('radio', '7.5 mg');
    await pressControl('radio', /^Left thigh/);
    await enterText('Note', ' New pen ');
    await pressButtons('Save');

    expect((await readStoredJournal()).injections[1]).toMatchObject({
      injectedAt: '2027-01-07T09:00:00+00:00',
      doseMg: 7.5,
      site: 'Left thigh',
      note: 'New pen',
    });
  });

  it('stores a drug that is not in the product table', async () => {
    const { readStoredJournal } = await openNewInjection([]);

    await chooseDrug(/^Another medication/);
    await enterText('Medication name', 'Retatrutide');
    await enterText('Dose in mg', '2,5');
    await pressButtons('Save');

    expect((await readStoredJournal()).injections).toMatchObject([
      { drug: 'Retatrutide', doseMg: 2.5 },
    ]);
  });

  it('does not carry a dose over to another drug', async () => {
    await openNewInjection();

    await chooseDrug('Ozempic');
    await pressButtons('Save');

    expect(screen.getByText('Add the dose in mg.')).toBeOnTheScreen();
  });

  it('schedules a daily product for the next day', async () => {
    await openNewInjection();

    await chooseDrug('Saxenda');
    await pressControl('radio', '0.6 mg');
    await pressButtons('Save');

    expect(screen.getByText('0.6 mg · next one tomorrow')).toBeOnTheScreen();
  });

  it('follows the interval typed with a new drug', async () => {
    await openNewInjection();

    await chooseDrug('Saxenda');
    await pressControl('radio', '0.6 mg');
    await enterText('Days between shots', '2');
    await pressButtons('Save');

    expect(screen.getByText('0.6 mg · next Jan 10')).toBeOnTheScreen();
  });

  it('is stored once after a double tap on Save', async () => {
    const { readStoredJournal } = await openNewInjection();

    await pressElement(screen.getByRole('button', { name: 'Save' }), { tapCount: 2 });

    expect((await readStoredJournal()).injections).toHaveLength(2);
  });

  it('keeps its input after a failed write', async () => {
    const { services } = await openNewInjection();
    services.sqlFaults.failNextWrite();

    await saveTypedDose('6');
    await pressElement(await screen.findByRole('button', { name: 'Not now' }));

    expect(screen.getByLabelText('Dose in mg')).toHaveDisplayValue('6');
  });
});

describe('sites', () => {
  it('shows when a site was last used', async () => {
    await openNewInjection();

    expect(screen.getByRole('radio', { name: 'Left arm, 7 days ago' })).toBeOnTheScreen();
  });

  it('marks the least recent site without selecting it', async () => {
    await openNewInjection();

    expect(
      screen.getByRole('radio', { name: 'Right arm, Not used yet, least recent' }),
    ).not.toBeChecked();
  });

  it('shows an imported site in its own words', async () => {
    await openStoredInjection({ site: 'Stomach - Upper Left' });

    expect(screen.getByRole('radio', { name: /^Stomach - Upper Left/ })).toBeChecked();
  });
});

describe('confirmations', () => {
  it('stores a dose above the product’s largest once it is confirmed', async () => {
    const { readStoredJournal } = await openNewInjection();

    await saveTypedDose('50');
    await pressButtons('Yes, 50 mg');

    expect((await readStoredJournal()).injections[1].doseMg).toBe(50);
  });

  it('stores nothing when a large dose is not confirmed', async () => {
    const { readStoredJournal } = await openNewInjection();

    await saveTypedDose('50');
    await pressButtons('Change it');

    expect((await readStoredJournal()).injections).toHaveLength(1);
  });

  it('does not ask again about the large dose of the last injection', async () => {
    await openNewInjection([buildInjectionDaysAgo(7, { doseMg: 17.5 })]);

    await pressButtons('Save');

    expect(screen.getByText('Shot saved')).toBeOnTheScreen();
  });

  it.each([
    ['Yes, save it', 2],
    ['Go back', 1],
  ])('after "%s" for a second injection on one day, stores %d', async (answer, expectedCount) => {
    const { readStoredJournal } = await openNewInjection([buildInjectionDaysAgo(0)]);

    await pressButtons('Save', answer);

    expect((await readStoredJournal()).injections).toHaveLength(expectedCount);
  });
});

describe('a stored injection', () => {
  it('is replaced by an edit', async () => {
    const { readStoredJournal } = await openStoredInjection();

    await pressControl('radio', '10 mg');
    await pressButtons('Save');

    expect((await readStoredJournal()).injections).toMatchObject([{ doseMg: 10 }]);
  });

  it('is deleted after a confirmation', async () => {
    const { readStoredJournal } = await openStoredInjection();

    await pressButtons('Delete shot', 'Delete');

    expect((await readStoredJournal()).injections).toEqual([]);
  });
});
