import { createContext, useContext, useEffect, useEffectEvent } from 'react';

/** The number of presses on the enclosing tab while it was selected. Always 0 in a modal. */
export const TabReselectionCountContext = createContext(0);

/** Calls `onReselect` when the enclosing tab is pressed while it is selected. */
export function useTabReselection(onReselect: () => void): void {
  const reselectionCount = useContext(TabReselectionCountContext);
  const handleReselection = useEffectEvent(onReselect);
  useEffect(() => {
    if (reselectionCount > 0) {
      handleReselection();
    }
  }, [reselectionCount]);
}
