import type { ReactNode } from 'react';

export function HealthImportRow(): ReactNode {
  return null;
}
