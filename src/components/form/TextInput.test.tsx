import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput as NativeTextInput } from 'react-native';
import { mockAndroidPlatform } from '../../../test/mockAndroidPlatform';
import { COLORS_BY_SCHEME } from '../../theme/tokens';
import { ThemeContext } from '../../theme/useTheme';
import { TextInput } from './TextInput';

/** Returns the commands that the input can send to its native view. */
async function renderFilledInput() {
  const commands = { focus: jest.fn(), setSelection: jest.fn() };
  Object.assign(NativeTextInput.prototype, commands);
  await render(
    <ThemeContext value={{ colorScheme: 'light', colors: COLORS_BY_SCHEME.light, fontScale: 1 }}>
      <TextInput autoFocus selectTextOnFocus aria-label="Weight" value="187.4" />
    </ThemeContext>,
  );
  return commands;
}

describe('selectTextOnFocus', () => {
  it('replaces autoFocus with the focus command on iOS', async () => {
    const commands = await renderFilledInput();

    expect(commands.focus).toHaveBeenCalledTimes(1);
  });

  it('selects the text with a command on Android', async () => {
    mockAndroidPlatform();
    const commands = await renderFilledInput();

    await fireEvent(screen.getByLabelText('Weight'), 'focus');

    expect(commands.setSelection).toHaveBeenCalledWith(0, 5);
  });
});
