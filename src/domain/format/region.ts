import type { Weekday } from '../dates/calendar';
import type { WeightUnit } from '../weight/units';

/** The phone's regional conventions. The app's text is English in every region. */
export interface Region {
  decimalSeparator: string;
  uses24HourClock: boolean;
  isMonthFirst: boolean;
  firstWeekday: Weekday;
  defaultUnit: WeightUnit;
}

export interface RegionSettings {
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
}

// Hermes has no Intl.Locale week data. Countries that are not listed start the week on Monday.
const SUNDAY_FIRST_COUNTRIES = (
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX ' +
  'MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'
).split(' ');
const SATURDAY_FIRST_COUNTRIES = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');
const MONTH_FIRST_COUNTRIES = 'AS CA CN GU HU JP KR MH MP PH PR TW UM US VI'.split(' ');
const POUND_COUNTRIES = 'AS CA GU LR MM MP PR US VI'.split(' ');
const STONE_COUNTRIES = ['GB', 'IE'];

function getFirstWeekday(countryCode: string): Weekday {
  if (SUNDAY_FIRST_COUNTRIES.includes(countryCode)) {
    return 0;
  }
  return SATURDAY_FIRST_COUNTRIES.includes(countryCode) ? 6 : 1;
}

function getDefaultUnit(countryCode: string): WeightUnit {
  if (POUND_COUNTRIES.includes(countryCode)) {
    return 'lb';
  }
  return STONE_COUNTRIES.includes(countryCode) ? 'st' : 'kg';
}

export function resolveRegion(settings: RegionSettings): Region {
  const { countryCode, decimalSeparator, uses24HourClock } = settings;
  return {
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    uses24HourClock,
    isMonthFirst: MONTH_FIRST_COUNTRIES.includes(countryCode),
    firstWeekday: getFirstWeekday(countryCode),
    defaultUnit: getDefaultUnit(countryCode),
  };
}
