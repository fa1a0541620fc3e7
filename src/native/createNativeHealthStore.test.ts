beforeEach(() => jest.resetModules());

it.each([
  ['ios', 'Apple Health', '@kingstinct/react-native-healthkit', 'react-native-health-connect'],
  [
    'android',
    'Health Connect',
    'react-native-health-connect',
    '@kingstinct/react-native-healthkit',
  ],
])(
  'on %s, returns %s without evaluating the other library',
  (platformName, expectedName, supportedLibrary, unsupportedLibrary) => {
    jest.doMock('react-native', () => ({ Platform: { OS: platformName } }));
    jest.doMock(supportedLibrary, () => ({}));
    jest.doMock(unsupportedLibrary, () => {
      throw new Error(`${unsupportedLibrary} must not be evaluated on ${platformName}`);
    });

    const { createNativeHealthStore } = require('./createNativeHealthStore');

    expect(createNativeHealthStore().displayName).toBe(expectedName);
  },
);
