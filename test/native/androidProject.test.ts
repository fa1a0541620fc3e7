import { existsSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig, dependencies, version } from '../../package.json';
import {
  ANDROID_MAIN_DIRECTORY,
  ANDROID_MANIFEST_PATH,
  findMatches,
  listFiles,
  readText,
  readXmlElements,
} from './projectFiles';

const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';
const RESOURCE_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/res`;
const APPCOMPAT_RESOURCE_PATTERN = /abc_|AppCompat/;

const kotlinPaths = listFiles(ANDROID_MAIN_DIRECTORY, /\.kt$/);
const xmlPaths = listFiles(ANDROID_MAIN_DIRECTORY, /\.xml$/);

function readPermissions(manifestPath: string) {
  return readXmlElements(manifestPath, 'uses-permission').map((element) => ({
    name: element.getAttribute('android:name').replace('android.permission.', ''),
    isRemoved: element.getAttribute('tools:node') === 'remove',
  }));
}

/** Merges the permissions of the app and of its npm dependencies, as Gradle does for a release. */
function listReleasePermissions() {
  const dependencyManifestPaths = Object.keys(dependencies)
    .map((packageName) => `node_modules/${packageName}/android/src/main`)
    .filter((directory) => existsSync(directory))
    .flatMap((directory) => listFiles(directory, /AndroidManifest\w*\.xml$/));
  const manifestPaths = [RELEASE_MANIFEST_PATH, ANDROID_MANIFEST_PATH, ...dependencyManifestPaths];
  const permissions = manifestPaths.flatMap(readPermissions);
  const names = new Set(permissions.map(({ name }) => name));
  permissions.filter(({ isRemoved }) => isRemoved).forEach(({ name }) => names.delete(name));
  return [...names].sort();
}

/** Returns each resource as `type/name`. */
function listDefinedResources() {
  const fileResources = listFiles(RESOURCE_DIRECTORY, /\.(xml|png)$/).map((filePath) => {
    const { dir, name } = path.parse(filePath);
    return `${path.basename(dir).split('-')[0]}/${name}`;
  });
  const valueResources = listFiles(`${RESOURCE_DIRECTORY}/values`, /\.xml$/)
    .flatMap((filePath) => readXmlElements(filePath, '*'))
    .map((element) => `${element.tagName}/${element.getAttribute('name')}`);
  return [...fileResources, ...valueResources, ...findMatches(xmlPaths, /@\+(id\/\w+)/g)];
}

it('requests only the permissions that the app uses in a release', () => {
  expect(listReleasePermissions()).toEqual([
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
    'health.READ_BODY_FAT',
    'health.READ_HEALTH_DATA_HISTORY',
    'health.READ_HEART_RATE',
    'health.READ_LEAN_BODY_MASS',
    'health.READ_RESTING_HEART_RATE',
    'health.READ_WEIGHT',
  ]);
});

it.each([
  ['android:allowBackup', 'false'],
  ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ['android:largeHeap', 'true'],
])('sets %s to %s', (attributeName, expectedValue) => {
  const [application] = readXmlElements(ANDROID_MANIFEST_PATH, 'application');

  expect(application.getAttribute(attributeName)).toBe(expectedValue);
});

it.each(['database', 'sharedpref', 'file'])(
  'excludes the %s domain from cloud backup',
  (domain) => {
    const excludedDomains = readXmlElements(
      `${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`,
      'exclude',
    )
      .filter(({ parentNode }) => parentNode.nodeName === 'cloud-backup')
      .map((element) => element.getAttribute('domain'));

    expect(excludedDomains).toContain(domain);
  },
);

it('has a class for each component of the manifest', () => {
  const expectedNames = findMatches([ANDROID_MANIFEST_PATH], /android:name="(?:\.\w+)*\.(\w+)"/g);

  expect(findMatches(kotlinPaths, /^class (\w+)/gm)).toEqual(expect.arrayContaining(expectedNames));
});

it('defines each resource that Kotlin or XML refers to', () => {
  const expectedResources = [
    ...findMatches(kotlinPaths, /(?<!android\.)\bR\.(\w+\.\w+)/g).map((name) =>
      name.replace('.', '/'),
    ),
    ...findMatches(xmlPaths, /@(\w+\/[\w.]+)/g),
  ].filter((name) => !APPCOMPAT_RESOURCE_PATTERN.test(name));

  expect(listDefinedResources()).toEqual(expect.arrayContaining(expectedResources));
});

it('defines the notification icon, which is looked up by name', () => {
  expect(listDefinedResources()).toContain('drawable/ic_notification');
});

it('lays widgets out only with views that RemoteViews supports', () => {
  const layoutPaths = listFiles(`${RESOURCE_DIRECTORY}/layout`, /widget_/);
  const elements = layoutPaths.flatMap((filePath) => readXmlElements(filePath, '*'));

  expect(new Set(elements.map(({ tagName }) => tagName))).toEqual(
    new Set(['FrameLayout', 'ImageView', 'LinearLayout', 'TextView', 'include']),
  );
});

it('keeps widgets off the lock screen', () => {
  expect(findMatches(xmlPaths, /widgetCategory="(.+?)"/g)).toEqual(['home_screen|not_keyguard']);
});

it('imports the module spec from the package that codegen generates', () => {
  expect(findMatches(kotlinPaths, /import (.+)\.NativeWidgetsSpec/g)).toEqual([
    codegenConfig.android.javaPackageName,
  ]);
});

it('starts the Headless JS task that index.js registers', () => {
  const [taskKey] = findMatches(['index.js'], /registerHeadlessTask\(\s*'(\w+)'/g);

  expect(findMatches(kotlinPaths, /TASK_KEY = "(\w+)"/g)).toEqual([taskKey]);
});

it('has the version of package.json', () => {
  expect(readText('android/app/build.gradle')).toContain(`versionName "${version}"`);
});
