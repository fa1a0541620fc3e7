import { screen } from '@testing-library/react-native';
import { buildWeighInSequence } from '../builders';
import { renderApp } from '../renderApp';
import { openTab } from '../screenActions';

/** The five weights have a mean of 80.0 kg. */
async function openChartsWithFiveWeighIns() {
  await renderApp({
    weighIns: buildWeighInSequence([80, 81.5, undefined, 80.5, 79.5, undefined, 78.5]),
  });
  await openTab('Charts');
}

function findSkiaElement(type: string) {
  return screen.container.queryAll((element) => element.type === type)[0];
}

describe('Acceptance check 3: the 7-day average of five weigh-ins', () => {
  it('states their mean as the average', async () => {
    await openChartsWithFiveWeighIns();

    expect(screen.getByText('5 weigh-ins · 7-day average 80.0 kg')).toBeOnTheScreen();
  });

  it('draws the average point on today at the height of their mean', async () => {
    await openChartsWithFiveWeighIns();

    const weighInDots = findSkiaElement('skPoints').props.points;
    const [dotAt80Kg, todayDot] = [weighInDots[0], weighInDots[4]];
    expect(findSkiaElement('skCircle').props.c).toEqual({ x: todayDot.x, y: dotAt80Kg.y });
  });
});
