import { screen } from '@testing-library/react-native';
import { buildTag, buildWeighIn } from '../../../test/builders';
import {
  buildInjectionDaysAgo,
  buildSideEffectLog,
  buildTwoStepPlan,
  GLP1_PROFILE,
} from '../../../test/doseBuilders';
import { renderApp } from '../../../test/renderApp';
import {
  enterText,
  openTab,
  pressButtons,
  pressControl,
  runAndSettle,
} from '../../../test/screenActions';
import { MS_PER_MINUTE } from '../../domain/dates/timestamp';

const INJECTIONS = [buildInjectionDaysAgo(2, { site: 'Left arm' })];
const SIDE_EFFECT_LOGS = [buildSideEffectLog(1, { 'glp1-fatigue': 0, 'glp1-nausea': 2 })];

async function openDoses(options = {}) {
  const app = await renderApp({ profile: GLP1_PROFILE, injections: INJECTIONS, ...options });
  await openTab('Doses');
  return app;
}

describe('the Doses tab', () => {
  it('invites the first injection', async () => {
    await openDoses({ injections: [] });

    expect(screen.getByText('Log your first shot.')).toBeOnTheScreen();
  });

  it('shows the next date on the schedule that the user sets', async () => {
    await openDoses();

    await pressButtons('Schedule, Every 7 days');
    await enterText('Days between shots', '10');
    await pressButtons('Save');

    expect(screen.getByText('Day 3 since last shot, next Jan 16')).toBeOnTheScreen();
  });

  it('opens an injection from its calendar day', async () => {
    await openDoses();

    await pressButtons('Wednesday, January 6, 1 shot', 'Zepbound, 5 mg, 8:00 AM · Left arm');

    expect(screen.getByText('Edit shot')).toBeOnTheScreen();
  });

  it('logs an injection on the pressed calendar day', async () => {
    await openDoses();

    await pressButtons('Monday, January 4', 'Log shot', 'Save');

    expect(screen.getByLabelText('Monday, January 4, 1 shot')).toBeOnTheScreen();
  });

  it('moves the calendar to a new month at midnight', async () => {
    const { services } = await openDoses({ now: '2027-01-31T23:59:00+00:00' });

    await runAndSettle(() => services.clock.advanceTime(MS_PER_MINUTE));

    expect(screen.getByRole('button', { name: 'Monday, February 1' })).toBeEnabled();
  });

  it('shows the year only on a row older than 180 days', async () => {
    await openDoses({ injections: [buildInjectionDaysAgo(181), buildInjectionDaysAgo(180)] });

    const [newerDetail, olderDetail] = screen.getAllByText(/8:00 AM/);

    expect(newerDetail).toHaveTextContent('8:00 AM');
    expect(olderDetail).toHaveTextContent('2026 · 8:00 AM');
  });

  it('lists all injections by month, newest first', async () => {
    await openDoses({ injections: [buildInjectionDaysAgo(9), ...INJECTIONS] });

    await pressButtons('All shots');

    expect(screen.getAllByRole('heading').map(({ children }) => children.join(''))).toEqual([
      'All shots',
      'January 2027',
      'December 2026',
    ]);
  });

  it('shows the average severity by day after an injection', async () => {
    await openDoses({ sideEffectLogs: SIDE_EFFECT_LOGS });

    expect(screen.getByLabelText('Nausea, out of 3: 2.0 on day 2')).toBeOnTheScreen();
  });
});

describe('the side-effect log', () => {
  it('stores only the rated symptoms, including severity 0', async () => {
    const { readStoredJournal } = await openDoses();

    await pressButtons('Side effects');
    await pressControl('radio', 'Nausea, Severe');
    await pressControl('radio', 'Fatigue, None');
    await pressButtons('Save');

    expect((await readStoredJournal()).sideEffectLogs[0].symptoms).toEqual([
      { key: 'glp1-nausea', severity: 3 },
      { key: 'glp1-fatigue', severity: 0 },
    ]);
  });

  it('clears a stored rating that is pressed again', async () => {
    const { readStoredJournal } = await openDoses({ sideEffectLogs: SIDE_EFFECT_LOGS });

    await pressButtons('Thursday, January 7, side effects logged', /Nausea: moderate/);
    await pressControl('radio', 'Nausea, Moderate');
    await pressButtons('Save');

    expect((await readStoredJournal()).sideEffectLogs).toMatchObject([
      { date: '2027-01-07', symptoms: [{ key: 'glp1-fatigue', severity: 0 }] },
    ]);
  });

  it('rejects an empty log', async () => {
    await openDoses();

    await pressButtons('Side effects', 'Save');

    expect(screen.getByText('Rate at least one symptom, or add a note.')).toBeOnTheScreen();
  });

  it('lists a symptom that the user adds', async () => {
    await openDoses();

    await pressButtons('Side effects', 'Add your own');
    await enterText('Name', 'Chills');
    await pressButtons('Save');

    expect(screen.getByLabelText('Chills, Mild')).toBeOnTheScreen();
  });

  it('lists an archived symptom only in a log that has it', async () => {
    const tags = ['Chills', 'Hiccups'].map((label) =>
      buildTag({ id: label, label, category: 'glp1', isArchived: true }),
    );
    await openDoses({ tags, sideEffectLogs: [buildSideEffectLog(0, { Chills: 1 })] });

    await pressButtons('Side effects');

    expect(screen.getByText(/Chills|Hiccups/)).toHaveTextContent('Chills');
  });

  it('keeps its date when the editor stays open past midnight', async () => {
    const { services, readStoredJournal } = await openDoses();
    await pressButtons('Side effects');
    await enterText('Note', 'Queasy after dinner');

    await runAndSettle(() => services.clock.advanceDays(1));
    await pressButtons('Save');

    expect((await readStoredJournal()).sideEffectLogs).toMatchObject([{ date: '2027-01-08' }]);
  });

  it('is deleted after a confirmation', async () => {
    const { readStoredJournal } = await openDoses({ sideEffectLogs: SIDE_EFFECT_LOGS });

    await pressButtons(/^Thursday, January 7/, /Nausea: moderate/, 'Delete log', 'Delete');

    expect((await readStoredJournal()).sideEffectLogs).toEqual([]);
  });
});

describe('turning GLP-1 mode off', () => {
  const records = {
    injections: INJECTIONS,
    sideEffectLogs: SIDE_EFFECT_LOGS,
    taperPlans: [buildTwoStepPlan(-10)],
  };

  async function disableGlp1Mode() {
    const app = await renderApp({ profile: GLP1_PROFILE, weighIns: [buildWeighIn()], ...records });
    await openTab('Settings');
    await pressControl('switch', 'GLP-1 mode');
    return app;
  }

  it('removes the Doses tab', async () => {
    await disableGlp1Mode();

    expect(screen.queryByRole('tab', { name: 'Doses' })).not.toBeOnTheScreen();
  });

  it.each(['Home', 'Timeline'])('leaves no mention of medication on %s', async (tabName) => {
    await disableGlp1Mode();

    await openTab(tabName);

    expect(screen.queryAllByText(/shot|taper|GLP|Zepbound| mg/i)).toEqual([]);
  });

  it('deletes nothing', async () => {
    const { readStoredJournal } = await disableGlp1Mode();

    expect(await readStoredJournal()).toMatchObject(records);
  });
});
