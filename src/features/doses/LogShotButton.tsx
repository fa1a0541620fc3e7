import type { ReactNode } from 'react';

export function LogShotButton(): ReactNode {
  return null;
}
