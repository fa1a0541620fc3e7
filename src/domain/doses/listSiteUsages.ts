import type { EpochDay } from '../dates/epochDay';
import { getInjectionDay, type Injection } from '../records/injection';

const SITES = ['Left arm', 'Right arm', 'Left belly', 'Right belly', 'Left thigh', 'Right thigh'];

interface SiteUsage {
  site: string;
  lastUsedDay: EpochDay | undefined;
  isLeastRecent: boolean;
}

/** Maps `Left belly` and an imported `Stomach - Upper Left` to the same key. */
function toSiteKey(site: string): string {
  const text = site.toLowerCase().replace(/stomach|abdomen/, 'belly');
  return [/\b(left|right)\b/.exec(text)?.[0], /\b(arm|belly|thigh)\b/.exec(text)?.[0]].join(' ');
}

/**
 * Returns each site with its last use in `injections`, which must be oldest first. An unused site
 * is less recent than any used one. No site is the least recent until one has been used.
 */
export function listSiteUsages(injections: readonly Injection[]): SiteUsage[] {
  const usedSiteKeys = injections.map(({ site = '' }) => toSiteKey(site));
  const getLastUseIndex = (site: string): number => usedSiteKeys.lastIndexOf(toSiteKey(site));
  const lastUseIndexes = SITES.map(getLastUseIndex);
  const hasUsedSite = lastUseIndexes.some((index) => index >= 0);
  const leastRecentSite = SITES[lastUseIndexes.indexOf(Math.min(...lastUseIndexes))];

  return SITES.map((site) => {
    const lastInjection = injections[getLastUseIndex(site)];
    return {
      site,
      lastUsedDay: lastInjection && getInjectionDay(lastInjection),
      isLeastRecent: hasUsedSite && site === leastRecentSite,
    };
  });
}
