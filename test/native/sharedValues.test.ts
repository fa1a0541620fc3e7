import path from 'node:path';
import { resolveRegion } from '../../src/domain/format/region';
import { EMPTY_JOURNAL } from '../../src/domain/records/journal';
import { computeWeightSeries } from '../../src/domain/weight/weightSeries';
import { buildWidgetSnapshot } from '../../src/domain/widgets/buildWidgetSnapshot';
import { resolveDeepLink } from '../../src/features/widgets/resolveDeepLink';
import { COLORS_BY_SCHEME } from '../../src/theme/tokens';
import {
  buildProfile,
  buildTaperPlan,
  buildWeighInSequence,
  TODAY,
  US_SETTINGS,
} from '../builders';
import {
  ANDROID_MAIN_DIRECTORY,
  ANDROID_MANIFEST_PATH,
  findMatches,
  listFiles,
  readPlist,
  readText,
  readXmlElements,
} from './projectFiles';

const PLATFORMS = [
  {
    platform: 'iOS',
    sourcePaths: listFiles('ios/WeightJournalWidgets', /\.swift$/),
    decodedKeyPattern: /^ {2}let (\w+):/gm,
    urlSchemes: readPlist('ios/WeightJournal/Info.plist').CFBundleURLTypes[0].CFBundleURLSchemes,
  },
  {
    platform: 'Android',
    sourcePaths: listFiles(ANDROID_MAIN_DIRECTORY, /\.kt$/),
    decodedKeyPattern: /\.(?:get|opt)\w+\("(\w+)"\)/g,
    urlSchemes: findMatches([ANDROID_MANIFEST_PATH], /android:scheme="(\w+)"/g),
  },
];

/** A taper without an injection has no counter until its stop date, so every key occurs. */
function listSnapshotKeys() {
  const journal = {
    ...EMPTY_JOURNAL,
    profiles: [buildProfile({ glp1Mode: true })],
    weighIns: buildWeighInSequence([88, 87]),
    taperPlans: [buildTaperPlan()],
  };
  const series = computeWeightSeries(journal.weighIns);
  const snapshot = buildWidgetSnapshot(
    { journal, series, region: resolveRegion(US_SETTINGS) },
    TODAY,
  );
  const keys = [...JSON.stringify(snapshot).matchAll(/"(\w+)":/g)].map(([, key]) => key);
  return [...new Set(keys)].sort();
}

/** Maps `ThemeTextMuted` to `textMuted`. */
function readIosColors(scheme: 'light' | 'dark') {
  const entries = listFiles('ios/Shared/Colors.xcassets', /\.colorset$/).map((directory) => {
    const { colors } = JSON.parse(readText(`${directory}/Contents.json`));
    const { color } = colors.find(
      ({ appearances }) => (appearances?.[0].value ?? 'light') === scheme,
    );
    const { red, green, blue } = color.components;
    const name = path
      .parse(directory)
      .name.replace(/^Theme(.)/, (_, letter) => letter.toLowerCase());
    return [name, `#${red}${green}${blue}`.replaceAll('0x', '')];
  });
  return Object.fromEntries(entries);
}

/** Maps `theme_text_muted` to `textMuted`. */
function readAndroidColors(scheme: 'light' | 'dark') {
  const directoryName = scheme === 'dark' ? 'values-night' : 'values';
  const filePath = `${ANDROID_MAIN_DIRECTORY}/res/${directoryName}/colors.xml`;
  const entries = readXmlElements(filePath, 'color').map((element) => {
    const name = element.getAttribute('name').replace('theme_', '');
    return [name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()), element.textContent];
  });
  return Object.fromEntries(entries);
}

describe.each(PLATFORMS)('$platform widgets', ({ sourcePaths, decodedKeyPattern, urlSchemes }) => {
  const urls = findMatches(sourcePaths, /"(\w+:\/\/.*?)"/g);

  it('link to the editors that the app resolves', () => {
    expect(urls.map((url) => resolveDeepLink(url, { glp1Mode: true })?.name)).toEqual([
      'injectionEditor',
      'taperCheckInEditor',
      'weighInEditor',
    ]);
  });

  it('link with the scheme that the app registers', () => {
    expect(new Set(urls.map((url) => url.split(':')[0]))).toEqual(new Set(urlSchemes));
  });

  it('decode exactly the keys of the snapshot', () => {
    const decoderPaths = sourcePaths.filter(
      (filePath) => path.parse(filePath).name === 'WidgetSnapshot',
    );

    expect(findMatches(decoderPaths, decodedKeyPattern)).toEqual(listSnapshotKeys());
  });
});

describe.each(['light', 'dark'] as const)('%s colors', (scheme) => {
  it('equal the theme on iOS', () => {
    expect(COLORS_BY_SCHEME[scheme]).toMatchObject(readIosColors(scheme));
  });

  it('are the same on Android as on iOS', () => {
    expect(readAndroidColors(scheme)).toEqual(readIosColors(scheme));
  });
});
