import type { ReactNode } from 'react';

export function StorySection(): ReactNode {
  return null;
}
