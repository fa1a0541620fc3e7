import type { ReactNode } from 'react';

export function CoachScreen(): ReactNode {
  return null;
}
