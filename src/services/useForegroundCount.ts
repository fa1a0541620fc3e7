import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Increases each time the app returns to the foreground. Use it as an effect dependency. */
export function useForegroundCount(): number {
  const { appLifecycle } = useServices();
  const [foregroundCount, setForegroundCount] = useState(0);
  useEffect(
    () => appLifecycle.subscribeToForeground(() => setForegroundCount((count) => count + 1)),
    [appLifecycle],
  );
  return foregroundCount;
}
