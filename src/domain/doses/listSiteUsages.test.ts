import { TODAY } from '../../../test/builders';
import { buildInjectionDaysAgo } from '../../../test/doseBuilders';
import { listSiteUsages } from './listSiteUsages';

/** Builds one injection per site on consecutive days that end yesterday. */
function listUsages(sites: (string | undefined)[]) {
  return listSiteUsages(
    sites.map((site, index) => buildInjectionDaysAgo(sites.length - index, { site })),
  );
}

function listMarkedSites(sites: (string | undefined)[]) {
  return listUsages(sites)
    .filter(({ isLeastRecent }) => isLeastRecent)
    .map(({ site }) => site);
}

it('returns the latest use of a site in any letter case', () => {
  const [leftArmUsage] = listUsages(['Left arm', 'Left Arm', 'Right arm']);

  expect(leftArmUsage.lastUsedDay).toBe(TODAY - 2);
});

it.each([
  ['Stomach - Upper Left', 'Left belly'],
  ['Right abdomen', 'Right belly'],
  ['THIGH (left)', 'Left thigh'],
  ['Right upper arm', 'Right arm'],
])('counts the imported site "%s" as %s', (importedSite, expectedSite) => {
  const usages = listUsages([importedSite]).filter(({ lastUsedDay }) => lastUsedDay !== undefined);

  expect(usages).toMatchObject([{ site: expectedSite }]);
});

it('marks the site whose latest use is the oldest', () => {
  const sites = ['Left arm', 'Left thigh', 'Right arm', 'Left belly', 'Right belly', 'Right thigh'];

  expect(listMarkedSites([...sites, 'Left arm'])).toEqual(['Left thigh']);
});

it('marks the first unused site before any used one', () => {
  expect(listMarkedSites(['Left arm', 'Right arm'])).toEqual(['Left belly']);
});

it('marks nothing until a listed site has been used', () => {
  expect(listMarkedSites([undefined, 'Stomach - Upper Mid'])).toEqual([]);
});
