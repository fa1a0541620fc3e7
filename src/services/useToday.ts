import { createContext } from 'react';
import type { EpochDay } from '../domain/dates/epochDay';
import { useRequiredContext } from './useRequiredContext';

export const TodayContext = createContext<EpochDay | undefined>(undefined);

/** Changes at local midnight, and when the app returns to the foreground on another date. */
export function useToday(): EpochDay {
  return useRequiredContext(TodayContext, 'TodayContext');
}
