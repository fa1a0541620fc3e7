import { useCallback, useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Runs `task`, unless an earlier one is still running. */
  runTask: (task: () => Promise<unknown>) => Promise<void>;
}

/** Guards an action against a double tap. */
export function useExclusiveTask(): ExclusiveTask {
  // A second tap can arrive before the state update has rendered.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runTask = useCallback(async (task: () => Promise<unknown>) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }, []);
  return { isRunning, runTask };
}
