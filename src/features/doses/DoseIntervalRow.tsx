import type { ReactNode } from 'react';

export function DoseIntervalRow(): ReactNode {
  return null;
}
