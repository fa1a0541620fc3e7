import type { ReactNode } from 'react';

export function HealthPermissionRow(): ReactNode {
  return null;
}
