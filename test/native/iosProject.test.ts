import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import { codegenConfig, version } from '../../package.json';
import { TYPOGRAPHY } from '../../src/theme/tokens';
import { findMatches, listFiles, readPlist } from './projectFiles';

const APP = 'WeightJournal';
const EXTENSION = 'WeightJournalWidgets';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const { rootObject } = XcodeProject.open(
  path.resolve('ios/WeightJournal.xcodeproj/project.pbxproj'),
);

function getTarget(targetName: string) {
  return rootObject.props.targets.find(({ props }) => props.name === targetName);
}

function listPhaseFiles(targetName: string, phaseType: string) {
  const phase = getTarget(targetName).props.buildPhases.find(
    ({ props }) => props.isa === phaseType,
  );
  return phase.props.files.map(({ props }) => props.fileRef);
}

function listPhasePaths(targetName: string, phaseType: string) {
  return listPhaseFiles(targetName, phaseType)
    .map((file) => path.relative('.', file.getRealPath()))
    .sort();
}

function getReleaseSettings(targetName: string) {
  const [projectSettings, targetSettings] = [rootObject, getTarget(targetName)].map(
    ({ props }) => props.buildConfigurationList.getDefaultConfiguration().props.buildSettings,
  );
  return { ...projectSettings, ...targetSettings };
}

function readInfo(targetName: string) {
  return readPlist(`ios/${getReleaseSettings(targetName).INFOPLIST_FILE}`);
}

function readEntitlements(targetName: string) {
  return readPlist(`ios/${getReleaseSettings(targetName).CODE_SIGN_ENTITLEMENTS}`);
}

describe.each([APP, EXTENSION])('target %s', (targetName) => {
  it('compiles every source file of its directory and of Shared', () => {
    const expectedPaths = ['Shared', targetName].flatMap((directoryName) =>
      listFiles(`ios/${directoryName}`, /\.(swift|mm)$/),
    );

    expect(listPhasePaths(targetName, 'PBXSourcesBuildPhase')).toEqual(expectedPaths);
  });

  it.each([
    `ios/${targetName}/PrivacyInfo.xcprivacy`,
    'ios/Shared/Colors.xcassets',
    ...readInfo(targetName).UIAppFonts.map((fileName) => `assets/fonts/${fileName}`),
  ])('bundles %s', (expectedPath) => {
    expect(listPhasePaths(targetName, 'PBXResourcesBuildPhase')).toContain(expectedPath);
  });

  it('is entitled to the App Group that its code opens', () => {
    expect(readEntitlements(targetName)['com.apple.security.application-groups']).toEqual([
      readInfo(targetName).AppGroupIdentifier,
    ]);
  });

  it('takes the App Group from the build setting', () => {
    expect(readInfo(targetName).AppGroupIdentifier).toBe('$(APP_GROUP_IDENTIFIER)');
  });

  it('has the version of package.json', () => {
    expect(getReleaseSettings(targetName).MARKETING_VERSION).toBe(version);
  });

  it('declares no data collection', () => {
    expect(readPlist(`ios/${targetName}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });
});

describe('app', () => {
  it('depends on the extension', () => {
    const [dependency] = getTarget(APP).props.dependencies;

    expect(dependency.props.target.props.name).toBe(EXTENSION);
  });

  it('embeds the extension', () => {
    const [product] = listPhaseFiles(APP, 'PBXCopyFilesBuildPhase');

    expect(product.uuid).toBe(getTarget(EXTENSION).props.productReference.uuid);
  });

  it('implements each module that codegen registers', () => {
    const classNames = findMatches(listFiles(`ios/${APP}`, /\.mm$/), /@implementation (\w+)/g);

    expect(classNames).toEqual(Object.values(codegenConfig.ios.modulesProvider));
  });

  it('is entitled to HealthKit', () => {
    expect(readEntitlements(APP)['com.apple.developer.healthkit']).toBe(true);
  });

  it('has a usage description for exactly the resources that it accesses', () => {
    expect(Object.keys(readInfo(APP)).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('registers the fonts of the theme', () => {
    const expectedFileNames = Object.values(TYPOGRAPHY).map(
      ({ fontFamily }) => `${fontFamily}.ttf`,
    );

    expect(new Set(readInfo(APP).UIAppFonts)).toEqual(new Set(expectedFileNames));
  });

  it.each(readdirSync('assets/fonts').filter((name) => name.endsWith('OFL.txt')))(
    'bundles the licence %s',
    (fileName) => {
      expect(listPhasePaths(APP, 'PBXResourcesBuildPhase')).toContain(`assets/fonts/${fileName}`);
    },
  );

  it('has an icon without an alpha channel, as the App Store requires', () => {
    const iconBytes = readFileSync(`ios/${APP}/Images.xcassets/AppIcon.appiconset/AppIcon.png`);

    expect(iconBytes[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});

describe('extension', () => {
  it.each(['APP_GROUP_IDENTIFIER', 'CURRENT_PROJECT_VERSION'])('has the %s of the app', (name) => {
    expect(getReleaseSettings(EXTENSION)).toHaveProperty(name, getReleaseSettings(APP)[name]);
  });

  it('registers the fonts that its views use', () => {
    const families = findMatches(listFiles(`ios/${EXTENSION}`, /\.swift$/), /\.custom\("(.+?)"/g);

    expect(readInfo(EXTENSION).UIAppFonts).toEqual(families.map((family) => `${family}.ttf`));
  });
});
