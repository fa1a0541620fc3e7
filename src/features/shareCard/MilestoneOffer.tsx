import type { ReactNode } from 'react';

export function MilestoneOffer(): ReactNode {
  return null;
}
