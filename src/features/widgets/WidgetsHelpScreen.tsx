import type { ReactNode } from 'react';

export function WidgetsHelpScreen(): ReactNode {
  return null;
}
