import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildInjection,
  buildWeighIn,
  buildWeighInSequence,
  getDateDaysAgo,
  getTimestampDaysAgo,
  NOW,
} from '../../../test/builders';
import { buildFallingWeighIns } from '../../../test/chartBuilders';
import { renderApp } from '../../../test/renderApp';
import { enterText, openTab, pressButtons, pressControl } from '../../../test/screenActions';

async function openCharts(options = {}) {
  await renderApp({ weighIns: buildFallingWeighIns(), ...options });
  await openTab('Charts');
}

function selectPreviousPoint() {
  return fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
}

async function chooseMetric(name: RegExp) {
  await pressButtons('Choose what to chart');
  await pressControl('radio', name);
}

function buildInjections(daysAgo: number[], doseMg = 5) {
  return daysAgo.map((dayCount) =>
    buildInjection({ injectedAt: getTimestampDaysAgo(dayCount), doseMg }),
  );
}

describe('the line chart', () => {
  it('offers the first weigh-in when there is none', async () => {
    await openCharts({ weighIns: [] });

    expect(screen.getByText('Your line starts here')).toBeOnTheScreen();
  });

  it('shows the change of the chosen range', async () => {
    await openCharts();

    await pressControl('radio', '1M');

    expect(screen.getByLabelText('Change: −3.1 kg')).toBeOnTheScreen();
  });

  it('shows the pace of the range', async () => {
    await openCharts();

    expect(screen.getByLabelText('Pace: −0.7 kg/wk')).toBeOnTheScreen();
  });

  it('gives a screen reader a summary', async () => {
    await openCharts();

    expect(screen.getByRole('slider')).toHaveAccessibleName(
      'Weight chart, Nov 29, 2026 to today. 41 weigh-ins · 7-day average 90.3 kg. From 94.0 kg to 90.0 kg.',
    );
  });

  it('lets a screen reader step through the points', async () => {
    await openCharts();

    await selectPreviousPoint();
    await selectPreviousPoint();

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({
      text: '90.1 kg · Thu, Jan 7. Average 90.4 kg',
    });
  });

  it('opens the selected weigh-in', async () => {
    await openCharts({ weighIns: [buildWeighIn({ note: 'Slept well.' })] });
    await selectPreviousPoint();

    await pressButtons(/^Open weigh-in/);

    expect(screen.getByDisplayValue('Slept well.')).toBeOnTheScreen();
  });

  it('adds the heart rate to the detail once its layer is on', async () => {
    const date = getDateDaysAgo(0);
    await openCharts({ heartRateSamples: [{ id: date, date, bpm: 62, updatedAt: NOW }] });
    await selectPreviousPoint();

    await pressControl('checkbox', 'Heart rate');

    expect(screen.getByText('Avg 90.3 kg · 62 bpm')).toBeOnTheScreen();
  });

  it.each([
    [/^Body fat/, 'Change: −1.5 pts'],
    [/^Lean mass/, 'Change: +1.2 kg'],
  ])('charts %s in place of weight', async (metricName, expectedLabel) => {
    const weighIns = [
      buildWeighIn({ measuredAt: getTimestampDaysAgo(30), bodyFatPct: 30, leanKg: 56 }),
      buildWeighIn({ bodyFatPct: 28.5, leanKg: 57.2 }),
    ];
    await openCharts({ weighIns });

    await chooseMetric(metricName);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('says when the chosen metric was never logged', async () => {
    await openCharts();

    await chooseMetric(/^Body fat/);

    expect(screen.getByText('No body fat logged')).toBeOnTheScreen();
  });
});

describe('a weigh-in that is saved on Home', () => {
  async function saveOnHome() {
    await openCharts({ weighIns: [buildWeighIn({ weightKg: 80 })] });
    await openTab('Home', 'Add weigh-in');
    await enterText('Weight in kilograms', '79');
    await pressButtons('Save');
  }

  it('does not render the hidden chart', async () => {
    await saveOnHome();

    expect(
      screen.getByText('1 weigh-in · tap for details', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('is charted on returning to the tab', async () => {
    await saveOnHome();

    await openTab('Charts');

    expect(screen.getByLabelText('Latest: 79.0 kg')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  afterEach(() => jest.restoreAllMocks());

  it('can be retried without leaving the tab', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const skiaModule = jest.requireMock('@shopify/react-native-skia');
    const useFontSpy = jest.spyOn(skiaModule, 'useFont').mockImplementation(() => {
      throw new Error('useFont failed');
    });
    await openCharts();
    useFontSpy.mockRestore();

    await pressButtons('Try again');

    expect(screen.getByRole('slider')).toBeOnTheScreen();
  });
});

describe('the projection', () => {
  it('dates a goal of 85 kg 53 days ahead', async () => {
    await openCharts({ profile: { goalKg: 85 } });

    expect(screen.getByLabelText('Goal date: Mar 2')).toBeOnTheScreen();
  });

  it('lists three projected weights without a goal', async () => {
    await openCharts();

    expect(
      screen.getAllByLabelText(/^In \d+ weeks/).map(({ props }) => props['aria-label']),
    ).toEqual(['In 4 weeks: 87.5 kg', 'In 8 weeks: 84.7 kg', 'In 12 weeks: 81.9 kg']);
  });

  it('counts the logged days toward the required ten', async () => {
    await openCharts({ weighIns: buildWeighInSequence(Array(9).fill(80)) });

    expect(screen.getByText(/You have 9 of 10/)).toBeOnTheScreen();
  });
});

describe('the weekly trend', () => {
  it('has a figure with one weigh-in a week', async () => {
    await openCharts({ weighIns: buildWeighInSequence([100, 99, 98, 97], 7) });

    expect(screen.getByText('−1.0 kg this week')).toBeOnTheScreen();
  });
});

describe('doses', () => {
  const profile = { glp1Mode: true };

  it.each([
    [2, 'Average 90.3 kg · on 5 mg'],
    [30, 'Average 90.3 kg'],
  ])('describes a weigh-in %d days after the last shot as "%s"', async (daysAgo, expectedText) => {
    await openCharts({ profile, injections: buildInjections([daysAgo]) });

    await selectPreviousPoint();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('summarizes a run of one dose', async () => {
    await openCharts({
      profile,
      injections: [...buildInjections([35, 28, 21, 14], 2.5), ...buildInjections([7, 0])],
    });

    expect(
      screen.getByLabelText(
        'Zepbound 2.5 mg, Dec 4 to Dec 31, 2026, 4 weeks · 4 shots, −2.7 kg, −0.7 kg/wk',
      ),
    ).toBeOnTheScreen();
  });

  it('lists earlier doses on request', async () => {
    await openCharts({
      profile,
      injections: [1, 2, 3, 4, 5, 6].flatMap((doseMg) =>
        buildInjections([42 - doseMg * 7], doseMg),
      ),
    });

    await pressButtons('Show earlier doses');

    expect(screen.getByText('Zepbound 1 mg')).toBeOnTheScreen();
  });

  it('mentions no medication with GLP-1 mode off', async () => {
    await openCharts({ injections: buildInjections([2]) });

    await selectPreviousPoint();

    expect(screen.queryAllByText(/shot|dose|\bmg\b/i)).toEqual([]);
  });
});
