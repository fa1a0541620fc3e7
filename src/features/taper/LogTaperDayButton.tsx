import type { ReactNode } from 'react';

export function LogTaperDayButton(): ReactNode {
  return null;
}
