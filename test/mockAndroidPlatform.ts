import { Platform } from 'react-native';

const restoreTasks: (() => void)[] = [];

afterEach(() => restoreTasks.splice(0).forEach((restoreMock) => restoreMock()));

/** Makes `Platform` report Android until the current test ends. Jest's default is iOS. */
export function mockAndroidPlatform(apiLevel = 34) {
  const osProperty = jest.replaceProperty(Platform, 'OS', 'android');
  const versionGetter = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  restoreTasks.push(osProperty.restore, versionGetter.mockRestore);
}
