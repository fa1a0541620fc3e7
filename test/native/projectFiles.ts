import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
export const ANDROID_MANIFEST_PATH = `${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`;

export function readText(filePath: string) {
  return readFileSync(filePath, 'utf8');
}

export function readPlist(filePath: string) {
  return plist.parse(readText(filePath));
}

/** Throws if the file is not well-formed XML. */
export function readXmlElements(filePath: string, tagName: string) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return Array.from(
    parser.parseFromString(readText(filePath).trim(), 'text/xml').getElementsByTagName(tagName),
  );
}

/** Returns the paths below `directory` that match `pattern`, sorted. */
export function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => pattern.test(filePath))
    .sort();
}

/** Returns the distinct values of the first group of the global `pattern`, sorted. */
export function findMatches(filePaths: string[], pattern: RegExp) {
  const matches = filePaths.flatMap((filePath) => [...readText(filePath).matchAll(pattern)]);
  return [...new Set(matches.map(([, value]) => value))].sort();
}
