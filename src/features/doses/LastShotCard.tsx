import type { ReactNode } from 'react';

export function LastShotCard(): ReactNode {
  return null;
}
