import type { ReactNode } from 'react';
import { PhotoFan } from './PhotoFan';
import { SceneImage, type SceneName } from './SceneImage';

interface SceneFanProps {
  /** Left, center and right. */
  scenes?: readonly [SceneName, SceneName, SceneName];
  width?: number;
}

/** The illustration of onboarding and empty states. */
export function SceneFan({
  scenes: [left, center, right] = ['beach', 'trail', 'dusk'],
  width = 232,
}: SceneFanProps): ReactNode {
  return (
    <PhotoFan
      width={width}
      left={<SceneImage name={left} />}
      center={<SceneImage name={center} />}
      right={<SceneImage name={right} />}
    />
  );
}
