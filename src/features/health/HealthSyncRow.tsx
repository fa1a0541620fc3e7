import type { ReactNode } from 'react';

export function HealthSyncRow(): ReactNode {
  return null;
}
