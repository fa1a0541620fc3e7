import type { ReactNode } from 'react';

export function FileImportRow(): ReactNode {
  return null;
}
