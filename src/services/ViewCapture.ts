import type { HostInstance } from 'react-native';
import type { Bytes } from './FileStore';

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapture {
  /** Renders `view`, which must have `collapsable={false}`, to a PNG of exactly `size`. */
  capturePng: (view: HostInstance, size: PixelSize) => Promise<Bytes>;
}
