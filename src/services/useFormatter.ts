import { createContext } from 'react';
import type { Formatter } from '../domain/format/createFormatter';
import type { Region } from '../domain/format/region';
import { useRequiredContext } from './useRequiredContext';

export const RegionContext = createContext<Region | undefined>(undefined);
export const FormatterContext = createContext<Formatter | undefined>(undefined);

export function useRegion(): Region {
  return useRequiredContext(RegionContext, 'RegionContext');
}

/** Formats dates, numbers and weights for the phone's region and the profile's unit. */
export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
