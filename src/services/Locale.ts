import type { RegionSettings } from '../domain/format/region';

export interface Locale {
  getRegionSettings: () => RegionSettings;
}
