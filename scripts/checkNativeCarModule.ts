// Runs codegen, and compares both car implementations with the generated
// interfaces and with the TypeScript state that they decode.

import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  ANDROID_SOURCE_DIRECTORY,
  findCaptures,
  IOS_SOURCE_DIRECTORY,
  MOBILE_DIRECTORY,
  readAllText,
  readText,
} from './mobileFiles';

const CODEGEN_SCRIPT =
  require.resolve('react-native/scripts/generate-codegen-artifacts');

function findMissingText(
  sourceName: string,
  source: string,
  expectedTexts: string[]
): string[] {
  if (expectedTexts.length === 0)
    return [`Found nothing to expect in ${sourceName}`];
  return expectedTexts
    .filter(text => !source.includes(text))
    .map(text => `${sourceName} lacks \`${text}\``);
}

function checkGeneratedInterfaces(outputDirectory: string): string[] {
  execFileSync(process.execPath, [
    CODEGEN_SCRIPT,
    ...['--path', MOBILE_DIRECTORY, '--targetPlatform', 'all'],
    ...['--outputPath', outputDirectory],
  ]);
  const javaSpec = readAllText(outputDirectory, /NativeCarDisplaySpec\.java$/);
  const objcSpec = readAllText(
    outputDirectory,
    /WaykeepSpecs\/WaykeepSpecs\.h$/
  );
  const emitterNames = findCaptures(javaSpec, /void (emit\w+)/g);

  return [
    ...findMissingText(
      'CarDisplayModule.kt',
      readAllText(ANDROID_SOURCE_DIRECTORY, /CarDisplayModule\.kt$/),
      [
        ...findCaptures(javaSpec, /abstract \w+ (\w+)\(/g).map(
          name => `override fun ${name}(`
        ),
        ...emitterNames,
      ]
    ),
    ...findMissingText(
      'CarDisplayModule.mm',
      readAllText(IOS_SOURCE_DIRECTORY, /CarDisplayModule\.mm$/),
      [
        ...findCaptures(objcSpec, /^(- \(\w+\)(?!emit|setEventEmitter).+);$/gm),
        ...emitterNames,
      ]
    ),
    ...findMissingText(
      'RCTModuleProviders.mm',
      readAllText(outputDirectory, /RCTModuleProviders\.mm$/),
      ['@"CarDisplay": @"CarDisplayModule"']
    ),
  ];
}

/** Returns the string literals in the first group of `pattern`. */
function readUnionMembers(serviceFile: string, pattern: RegExp): string[] {
  const source = readText(MOBILE_DIRECTORY, 'src/services', serviceFile);
  const union = pattern.exec(source)?.[1];
  if (!union) throw new Error(`${serviceFile} has no match for ${pattern}`);
  return findCaptures(union, /["'](\w+)["']/g);
}

/** A maneuver kind or an action that one platform lacks would fail only in a car. */
function checkUnionMembers(): string[] {
  const kinds = readUnionMembers('api/generated/schema.ts', / Maneuver: (.+);/);
  const actionLiterals = readUnionMembers(
    'device/carDisplay.ts',
    /type CarAction = (.+);/
  ).map(action => `"${action}"`);

  return [
    ...findMissingText(
      'Kotlin',
      readAllText(ANDROID_SOURCE_DIRECTORY, /\.kt$/),
      [...kinds.map(kind => `"${kind}" ->`), ...actionLiterals]
    ),
    ...findMissingText('Swift', readAllText(IOS_SOURCE_DIRECTORY, /\.swift$/), [
      ...kinds.map(kind => ` .${kind}`),
      ...actionLiterals,
    ]),
  ];
}

export function checkCarModule(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'waykeep-codegen-'));
  try {
    return [
      ...checkGeneratedInterfaces(outputDirectory),
      ...checkUnionMembers(),
    ];
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
