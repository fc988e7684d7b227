import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a background render, after the rest of the screen has been drawn. */
export function Deferred({ children, fallback }: { children: ReactNode; fallback?: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : fallback;
}
