import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` in a background render, after its parent's first commit. */
export function DeferredMount({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
