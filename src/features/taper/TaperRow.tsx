import type { ReactNode } from 'react';

export function TaperRow(): ReactNode {
  return null;
}
