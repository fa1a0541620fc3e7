import { getCountry, getNumberFormatSettings, uses24HourClock } from 'react-native-localize';
import type { Locale } from '../services/Locale';

export function createNativeLocale(): Locale {
  return {
    getRegionSettings: () => ({
      countryCode: getCountry(),
      decimalSeparator: getNumberFormatSettings().decimalSeparator,
      uses24HourClock: uses24HourClock(),
    }),
  };
}
