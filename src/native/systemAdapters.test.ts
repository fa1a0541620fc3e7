import { AppState, BackHandler, Dimensions } from 'react-native';
import {
  createNativeAppLifecycle,
  createNativeBackButton,
  createNativeDisplay,
} from './systemAdapters';

it.each([
  [['active'], 0],
  [['inactive', 'active'], 0],
  [['background', 'active'], 1],
  [['inactive', 'background', 'inactive', 'active', 'inactive', 'active'], 1],
  [['background', 'active', 'background', 'active'], 2],
])('counts the app states %j as %i returns to the foreground', (states, expectedCallCount) => {
  const listener = jest.fn();
  createNativeAppLifecycle().subscribeToForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  states.forEach(emitState);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

it('consumes a Back press, so that no earlier subscriber receives it', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  createNativeBackButton().subscribeToPress(jest.fn());
  const [, handlePress] = addEventListener.mock.lastCall;

  expect(handlePress()).toBe(true);
});

it('reports a change of the system text size', () => {
  const display = createNativeDisplay();
  const fontScales = [];
  display.subscribeToChanges(() => fontScales.push(display.getFontScale()));

  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.6 } });

  expect(fontScales).toEqual([1.6]);
});
