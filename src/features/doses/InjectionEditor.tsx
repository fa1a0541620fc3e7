import type { ReactNode } from 'react';

export function InjectionEditor(): ReactNode {
  return null;
}
