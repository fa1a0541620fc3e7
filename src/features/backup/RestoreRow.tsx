import type { ReactNode } from 'react';

export function RestoreRow(): ReactNode {
  return null;
}
