import { useCallback } from 'react';
import { useDeviceQuery } from '../../services/useDeviceQuery';
import { useServices } from '../../services/useServices';
import { useWidgetSnapshot } from './useWidgetSnapshot';

interface WidgetUpdateStatus {
  hasFailed: boolean;
  retryUpdate: () => void;
}

/** Writes the snapshot on mount, after each commit and on each return to the foreground. */
export function useWidgetUpdates(): WidgetUpdateStatus {
  const { widgets } = useServices();
  const snapshot = useWidgetSnapshot();
  const writeSnapshot = useCallback(() => widgets.writeSnapshot(snapshot), [snapshot, widgets]);
  const { hasFailed, reloadValue } = useDeviceQuery(writeSnapshot);
  return { hasFailed, retryUpdate: reloadValue };
}
