import type { ReactNode } from 'react';

export function TaperCard(): ReactNode {
  return null;
}
