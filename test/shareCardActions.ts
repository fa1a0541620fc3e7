import { screen } from '@testing-library/react-native';
import { pressButtons, pressControl } from './screenActions';

export function getCard() {
  return screen.getByTestId('captured-card');
}

/** Opens the builder from Home, and presses the named options in its subject sheets. */
export async function openShareCard(...optionNames: RegExp[]) {
  await pressButtons('Share card');
  if (optionNames.length > 0) {
    await pressButtons(/^Weigh-in, /);
  }
  for (const name of optionNames) {
    await pressControl('radio', name);
  }
}
