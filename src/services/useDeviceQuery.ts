import { useCallback, useEffect, useState } from 'react';
import { useForegroundCount } from './useForegroundCount';

export interface DeviceQuery<Value> {
  /** Undefined until the first result of the current `loadValue`, and after a failure. */
  value: Value | undefined;
  hasFailed: boolean;
  reloadValue: () => void;
}

interface QueryResult<Value> {
  loadValue: () => Promise<Value>;
  value?: Value;
  hasFailed: boolean;
}

/**
 * Reads device state that can change outside the app, such as a permission. It reads again on
 * each return to the foreground. `loadValue` must keep its identity between renders.
 */
export function useDeviceQuery<Value>(loadValue: () => Promise<Value>): DeviceQuery<Value> {
  const foregroundCount = useForegroundCount();
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState<QueryResult<Value>>();

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setResult({ loadValue, value, hasFailed: false }),
      () => isCurrent && setResult({ loadValue, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, foregroundCount, reloadCount]);

  const reloadValue = useCallback(() => setReloadCount((count) => count + 1), []);
  const currentResult = result?.loadValue === loadValue ? result : undefined;
  return { value: currentResult?.value, hasFailed: currentResult?.hasFailed ?? false, reloadValue };
}
