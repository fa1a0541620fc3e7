import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { mockAndroidPlatform } from '../../test/mockAndroidPlatform';
import { createNativeViewCapture } from './createNativeViewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'iVBORw==') }));
jest.mock('react-native-quick-base64', () => ({
  toByteArray: (base64) => new Uint8Array(Buffer.from(base64, 'base64')),
}));

function captureCard() {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  return createNativeViewCapture().capturePng({}, { width: 1080, height: 1350 });
}

it('requests the size in points on iOS', async () => {
  await captureCard();

  expect(captureRef.mock.lastCall[1]).toMatchObject({ width: 360, height: 450 });
});

it('requests the size in pixels on Android', async () => {
  mockAndroidPlatform();

  await captureCard();

  expect(captureRef.mock.lastCall[1]).toMatchObject({ width: 1080, height: 1350 });
});

it('decodes the captured image', async () => {
  expect(await captureCard()).toEqual(new Uint8Array([0x89, 0x50, 0x4e, 0x47]));
});
