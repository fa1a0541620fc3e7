import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { Metrics } from 'react-native-safe-area-context';
import { FixedSafeAreaProvider, PHONE_FRAME, PHONE_INSETS } from '../fakes/FixedSafeAreaProvider';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The phone frame has a phone's insets. A narrow window has them only with `?insets`. */
function measurePhone(): Metrics {
  const { width, height } =
    document.getElementById('phone')?.getBoundingClientRect() ?? PHONE_FRAME;
  const hasInsets =
    width < window.innerWidth || new URLSearchParams(window.location.search).has('insets');
  return { frame: { x: 0, y: 0, width, height }, insets: hasInsets ? PHONE_INSETS : NO_INSETS };
}

export function PreviewSafeAreaProvider({ children }: PropsWithChildren): ReactNode {
  const [metrics, setMetrics] = useState(measurePhone);
  useEffect(() => {
    const updateMetrics = (): void => setMetrics(measurePhone());
    window.addEventListener('resize', updateMetrics);
    return () => window.removeEventListener('resize', updateMetrics);
  }, []);
  return <FixedSafeAreaProvider {...metrics}>{children}</FixedSafeAreaProvider>;
}
