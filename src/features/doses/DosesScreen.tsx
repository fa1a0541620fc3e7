import type { ReactNode } from 'react';

export function DosesScreen(): ReactNode {
  return null;
}
