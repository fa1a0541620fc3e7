import type { ReactNode } from 'react';

export function TaperCheckInEditor(): ReactNode {
  return null;
}
