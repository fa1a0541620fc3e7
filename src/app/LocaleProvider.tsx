import { useEffect, useMemo, useReducer, type ReactNode } from 'react';
import { toEpochDay } from '../domain/dates/epochDay';
import { getDayStartEpochMs } from '../domain/dates/timestamp';
import { createFormatter } from '../domain/format/createFormatter';
import { resolveRegion } from '../domain/format/region';
import type { WeightUnit } from '../domain/weight/units';
import { getCurrentTimestamp } from '../services/Clock';
import { useForegroundCount } from '../services/useForegroundCount';
import { FormatterContext, RegionContext } from '../services/useFormatter';
import { useServices } from '../services/useServices';
import { TodayContext } from '../services/useToday';

interface LocaleProviderProps {
  /** Undefined before there is a profile. */
  unit: WeightUnit | undefined;
  children: ReactNode;
}

/** Provides the date, region and formatter. It reads them again at midnight and on foregrounding. */
export function LocaleProvider({ unit, children }: LocaleProviderProps): ReactNode {
  const { clock, locale } = useServices();
  const foregroundCount = useForegroundCount();
  const [timerCount, incrementTimerCount] = useReducer((count: number) => count + 1, 0);
  const today = toEpochDay(getCurrentTimestamp(clock));
  const { countryCode, decimalSeparator, uses24HourClock } = locale.getRegionSettings();

  useEffect(
    () =>
      clock.scheduleCallback(getDayStartEpochMs(today + 1, clock.timeZone), incrementTimerCount),
    [clock, foregroundCount, timerCount, today],
  );

  const region = useMemo(
    () => resolveRegion({ countryCode, decimalSeparator, uses24HourClock }),
    [countryCode, decimalSeparator, uses24HourClock],
  );
  const formatter = useMemo(
    () => createFormatter(region, unit ?? region.defaultUnit, today),
    [region, today, unit],
  );

  return (
    <TodayContext value={today}>
      <RegionContext value={region}>
        <FormatterContext value={formatter}>{children}</FormatterContext>
      </RegionContext>
    </TodayContext>
  );
}
