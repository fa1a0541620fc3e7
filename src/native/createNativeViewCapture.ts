import { PixelRatio, Platform } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../services/ViewCapture';

export function createNativeViewCapture(): ViewCapture {
  return {
    capturePng: async (view, { width, height }) => {
      // view-shot takes the size in points on iOS, and in pixels on Android.
      const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      const base64 = await captureRef(view, {
        format: 'png',
        result: 'base64',
        width: width / pixelsPerUnit,
        height: height / pixelsPerUnit,
      });
      return new Uint8Array(toByteArray(base64));
    },
  };
}
