// Checks the libraries that autolinking adds to the native builds.

import { execFileSync } from 'node:child_process';
import {
  ANDROID_SOURCE_DIRECTORY,
  findCaptures,
  MOBILE_DIRECTORY,
  REACT_NATIVE_CLI,
  readAllText,
  readText,
} from './mobileFiles';
import { ROOT_DIRECTORY } from './serverCommand';

interface LinkedLibrary {
  name: string;
  root: string;
  platforms: {
    android: { sourceDir: string } | null;
    ios: { podspecPath: string } | null;
  };
}

function listLinkedLibraries(): LinkedLibrary[] {
  const configJson = execFileSync(
    process.execPath,
    [REACT_NATIVE_CLI, 'config'],
    {
      cwd: MOBILE_DIRECTORY,
      encoding: 'utf8',
    }
  );
  return Object.values(JSON.parse(configJson).dependencies);
}

function checkLibrary({ name, root, platforms }: LinkedLibrary): string[] {
  if (!platforms.android || !platforms.ios) {
    return [`${name} is not linked on both platforms`];
  }
  const problems: string[] = [];
  if (
    readAllText(platforms.android.sourceDir, /^build\.gradle$/).includes(
      'jcenter()'
    )
  ) {
    problems.push(
      `${name} calls jcenter(), which Gradle 9 lacks: it needs a patch`
    );
  }
  if (
    /RCT_EXPORT_METHOD\([^{]*\(BOOL \*\)/.test(
      readAllText(root, /^ios\/.*\.mm?$/)
    )
  ) {
    problems.push(`${name} exports a BOOL * parameter: it needs a patch`);
  }
  return problems;
}

/** A library update must not add an Android permission unnoticed. */
function checkPermissionsAreDocumented(libraries: LinkedLibrary[]): string[] {
  const manifests = [
    readText(ANDROID_SOURCE_DIRECTORY, 'AndroidManifest.xml'),
    ...libraries.map(({ platforms: { android } }) =>
      android
        ? readAllText(android.sourceDir, /^src\/main\/AndroidManifest.*\.xml$/)
        : ''
    ),
  ].join('\n');
  const documentation = readText(ROOT_DIRECTORY, 'docs/phone.md');
  return findCaptures(
    manifests,
    /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g
  )
    .filter(permission => !documentation.includes(`\`${permission}\``))
    .map(permission => `docs/phone.md gives no reason for ${permission}`);
}

export function checkAutolinking(): string[] {
  const libraries = listLinkedLibraries();
  if (libraries.length === 0) return ['Autolinking found no library'];
  return [
    ...libraries.flatMap(checkLibrary),
    ...checkPermissionsAreDocumented(libraries),
  ];
}
