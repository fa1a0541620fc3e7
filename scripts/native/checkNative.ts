import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dependencies } from '../../package.json';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const DEVELOPMENT_DIRECTORIES = ['dev', 'scripts', 'test'];
const GENERATED_SPEC_FILES = { ios: 'WeightJournalSpec.h', android: 'NativeWidgetsSpec.java' };
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Returns the command's standard output. A failure throws with both output streams. */
function runReactNative(command: string, options: Record<string, string> = {}): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', command, ...flags], {
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const packageDirectory = path.join('node_modules', packageName);
  return platform === 'ios'
    ? readdirSync(packageDirectory).some((fileName) => fileName.endsWith('.podspec'))
    : existsSync(path.join(packageDirectory, 'android'));
}

function checkAutolinking(platform: Platform): void {
  const config = JSON.parse(runReactNative('config', { platform })) as AutolinkingConfig;
  const packageNames = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasNativeCode(name, platform),
  );
  const unlinkedNames = packageNames.filter(
    (name) => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`${platform} autolinking omits ${unlinkedNames.join(', ')}`);
  }
  console.log(`${platform}: ${packageNames.length} packages autolinked`);
}

function checkCodegen(platform: Platform, outputDirectory: string): void {
  runReactNative('codegen', { platform, outputPath: outputDirectory });
  const expectedFileName = GENERATED_SPEC_FILES[platform];
  const filePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  if (!filePaths.some((filePath) => path.basename(filePath) === expectedFileName)) {
    throw new Error(`${platform} codegen did not generate ${expectedFileName}`);
  }
  console.log(`${platform}: codegen generated ${expectedFileName}`);
}

function checkBundleSources(sourceMapPath: string): void {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as IndexSourceMap;
  const sources = sections.flatMap(({ map }) => map.sources);
  if (!sources.includes(path.resolve('index.js'))) {
    throw new Error(`sources in ${sourceMapPath} must be absolute paths that include index.js`);
  }
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_DIRECTORIES.some((name) => source.startsWith(path.resolve(name) + path.sep)),
  );
  if (developmentSources.length > 0) {
    throw new Error(`The release bundle contains ${developmentSources.join(', ')}`);
  }
}

function checkReleaseBundle(platform: Platform, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': outputDirectory,
    'max-workers': '2',
  });
  checkBundleSources(sourceMapPath);

  const hermescPath = path.join(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform] ?? 'linux64-bin/hermesc',
  );
  execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  const sizeMb = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: release bundle compiled to ${sizeMb.toFixed(1)} MB of bytecode`);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'weight-journal-native-'));
try {
  for (const platform of PLATFORMS) {
    checkAutolinking(platform);
    checkCodegen(platform, temporaryDirectory);
    checkReleaseBundle(platform, temporaryDirectory);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
