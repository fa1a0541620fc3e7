import type { ReactNode } from 'react';

export function ShareCardButton(): ReactNode {
  return null;
}
