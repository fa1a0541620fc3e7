import { createContext, useEffect, useState, type RefObject } from 'react';
import type { HostInstance } from 'react-native';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

type ViewRef = RefObject<HostInstance | null>;

export const LastPressedViewContext = createContext<ViewRef | undefined>(undefined);

export function useLastPressedViewRef(): ViewRef {
  return useRequiredContext(LastPressedViewContext, 'LastPressedViewContext');
}

/** When a modal or sheet unmounts, returns screen reader focus to the control that opened it. */
export function useFocusRestoration(): void {
  const { screenReader } = useServices();
  const lastPressedViewRef = useLastPressedViewRef();
  const [openerView] = useState(() => lastPressedViewRef.current);
  useEffect(
    () => () => {
      lastPressedViewRef.current = openerView;
      if (openerView?.isConnected) {
        screenReader.focusView(openerView);
      }
    },
    [lastPressedViewRef, openerView, screenReader],
  );
}
