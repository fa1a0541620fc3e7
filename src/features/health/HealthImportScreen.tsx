import type { ReactNode } from 'react';

export function HealthImportScreen(): ReactNode {
  return null;
}
