// Checks that the Android project's XML is well formed and its references resolve.

import { existsSync } from 'node:fs';
import path from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import {
  ANDROID_SOURCE_DIRECTORY,
  findCaptures,
  findFiles,
  MOBILE_DIRECTORY,
  readAllText,
  readText,
} from './mobileFiles';

const RESOURCE_DIRECTORY = path.join(ANDROID_SOURCE_DIRECTORY, 'res');

// AppCompat supplies these to React Native's text field background.
const LIBRARY_RESOURCE_PATTERN = /\/abc_/;

function checkXmlFiles(): string[] {
  return findFiles(ANDROID_SOURCE_DIRECTORY, /\.xml$/).flatMap(file => {
    const result = XMLValidator.validate(readText(file));
    return result === true
      ? []
      : [`${path.basename(file)}:${result.err.line}: ${result.err.msg}`];
  });
}

/** Returns names such as `drawable/car_left` and `string/app_name`. */
function listResources(): string[] {
  const fileResources = findFiles(RESOURCE_DIRECTORY, /\.(png|xml)$/).map(
    file => {
      const [type] = path.basename(path.dirname(file)).split('-');
      return `${type}/${path.parse(file).name}`;
    }
  );
  const values = readAllText(RESOURCE_DIRECTORY, /^values\/.*\.xml$/);
  const valueResources = [
    ...values.matchAll(/<(color|string|style) name="(\w+)"/g),
  ].map(([, type, name]) => `${type}/${name}`);
  return [...fileResources, ...valueResources];
}

function checkResourceReferences(): string[] {
  const xml = readAllText(ANDROID_SOURCE_DIRECTORY, /\.xml$/);
  const kotlin = readAllText(ANDROID_SOURCE_DIRECTORY, /\.kt$/);
  const notificationStyle = readText(
    MOBILE_DIRECTORY,
    'src/native/notificationStyle.ts'
  );
  const references = [
    ...findCaptures(xml, /@(\w+\/\w+)/g),
    ...findCaptures(kotlin, /[^.\w]R\.(\w+\.\w+)/g).map(name =>
      name.replace('.', '/')
    ),
    ...findCaptures(notificationStyle, /ICON_NAME = '(\w+)'/g).map(
      name => `drawable/${name}`
    ),
  ];
  const resources = listResources();
  return references
    .filter(
      name => !resources.includes(name) && !LIBRARY_RESOURCE_PATTERN.test(name)
    )
    .map(name => `Resource ${name} does not exist`);
}

function checkManifestClasses(): string[] {
  const manifest = readText(ANDROID_SOURCE_DIRECTORY, 'AndroidManifest.xml');
  return findCaptures(manifest, /android:name="\.([\w.]+)"/g)
    .map(className => `java/app/waykeep/${className.replaceAll('.', '/')}.kt`)
    .filter(file => !existsSync(path.join(ANDROID_SOURCE_DIRECTORY, file)))
    .map(file => `The manifest names a class without a source file: ${file}`);
}

/** The paths into the workspace's node_modules break when a package moves. */
function checkGradlePaths(): string[] {
  return ['android/settings.gradle', 'android/app/build.gradle'].flatMap(
    file => {
      const filePath = path.join(MOBILE_DIRECTORY, file);
      return findCaptures(readText(filePath), /["'](\.\.\/[^"']+)["']/g)
        .filter(
          target => !existsSync(path.resolve(path.dirname(filePath), target))
        )
        .map(target => `${file} refers to ${target}, which does not exist`);
    }
  );
}

export function checkAndroidProject(): string[] {
  return [
    ...checkXmlFiles(),
    ...checkResourceReferences(),
    ...checkManifestClasses(),
    ...checkGradlePaths(),
  ];
}
