// Locates and reads the files of the mobile package.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './serverCommand';

export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/mobile');
export const ANDROID_SOURCE_DIRECTORY = path.join(
  MOBILE_DIRECTORY,
  'android/app/src/main'
);
export const IOS_SOURCE_DIRECTORY = path.join(MOBILE_DIRECTORY, 'ios/Waykeep');
export const REACT_NATIVE_CLI = path.join(
  ROOT_DIRECTORY,
  'node_modules/react-native/cli.js'
);

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.resolve(...pathSegments), 'utf8');
}

/** Returns the absolute paths below `directory` that match `pattern`. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(file => pattern.test(file))
    .map(file => path.join(directory, file));
}

/** Returns the joined text of the files below `directory` that match `pattern`. */
export function readAllText(directory: string, pattern: RegExp): string {
  return findFiles(directory, pattern)
    .map(file => readText(file))
    .join('\n');
}

/** Returns the distinct values of the first group of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map(match => match[1]))];
}
