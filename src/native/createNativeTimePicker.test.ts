import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { mockAndroidPlatform } from '../../test/mockAndroidPlatform';
import { createNativeTimePicker } from './createNativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createPickerElement(onChangeTime = jest.fn()) {
  const props = { time: '07:15', uses24HourClock: true, onChangeTime, onDismiss: jest.fn() };
  return createElement(createNativeTimePicker().Component, props);
}

beforeEach(() => jest.clearAllMocks());

it('shows the time on the iOS wheel in UTC', async () => {
  await render(createPickerElement());

  expect(DateTimePicker.mock.lastCall[0]).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T07:15:00Z'),
  });
});

describe('the Android dialog', () => {
  beforeEach(() => mockAndroidPlatform());

  it('reports the confirmed wall-clock time', async () => {
    const onChangeTime = jest.fn();
    await render(createPickerElement(onChangeTime));

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date('2000-01-01T21:05:00Z'));

    expect(onChangeTime).toHaveBeenCalledWith('21:05');
  });

  it('opens once although its callbacks change', async () => {
    await render(createPickerElement());

    await screen.rerender(createPickerElement());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes on unmount', async () => {
    await render(createPickerElement());

    await screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
