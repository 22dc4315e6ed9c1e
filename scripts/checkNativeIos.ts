// Checks that the Xcode project and property lists parse and agree with the files.

import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';
import {
  findCaptures,
  findFiles,
  IOS_SOURCE_DIRECTORY,
  MOBILE_DIRECTORY,
  readAllText,
  readText,
} from './mobileFiles';

interface ProjectObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  mainGroup?: string;
}

type ProjectObjects = Record<string, ProjectObject>;

const IOS_DIRECTORY = path.dirname(IOS_SOURCE_DIRECTORY);
const ASSET_DIRECTORY = path.join(IOS_SOURCE_DIRECTORY, 'Images.xcassets');
const FONT_FILES = findFiles(
  path.join(MOBILE_DIRECTORY, 'src/assets/fonts'),
  /\.ttf$/
);

// App Store Connect requires a text for each protected API that a library links.
const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Returns the id and absolute path of each source-tree file at or below `id`. */
function resolveFiles(
  objects: ProjectObjects,
  id: string,
  directory: string
): [string, string][] {
  const { path: relativePath = '', sourceTree, children } = objects[id];
  // `pod install` creates the Pods directory.
  if (sourceTree !== '<group>' || relativePath === 'Pods') return [];
  const absolutePath = path.join(directory, relativePath);
  return children
    ? children.flatMap(childId => resolveFiles(objects, childId, absolutePath))
    : [[id, absolutePath]];
}

function checkXcodeProject(): string[] {
  const projectText = readText(
    IOS_DIRECTORY,
    'Waykeep.xcodeproj/project.pbxproj'
  );
  const project = parseXcodeProject(projectText);
  const objects = project.objects as ProjectObjects;

  const undefinedIds = findCaptures(projectText, /\b([0-9A-F]{24})\b/g).filter(
    id => !objects[id]
  );
  if (undefinedIds.length > 0) {
    return undefinedIds.map(
      id => `project.pbxproj refers to undefined object ${id}`
    );
  }

  const mainGroupId = objects[String(project.rootObject)].mainGroup ?? '';
  const pathsById = new Map(resolveFiles(objects, mainGroupId, IOS_DIRECTORY));
  const builtPaths = Object.values(objects)
    .flatMap(buildPhase => buildPhase.files ?? [])
    .map(buildFileId => pathsById.get(objects[buildFileId].fileRef ?? ''));
  const expectedPaths = [
    ...findFiles(IOS_SOURCE_DIRECTORY, /\.(swift|mm?|xcassets|xcprivacy)$/),
    ...FONT_FILES,
  ];

  return [
    ...[...pathsById.values()]
      .filter(file => !existsSync(file))
      .map(file => `project.pbxproj refers to missing file ${file}`),
    ...expectedPaths
      .filter(file => !builtPaths.includes(file))
      .map(file => `${path.basename(file)} is in no build phase`),
  ];
}

function checkPlistSyntax(): string[] {
  return findFiles(
    IOS_SOURCE_DIRECTORY,
    /\.(plist|entitlements|xcprivacy)$/
  ).flatMap(file => {
    try {
      parsePlist(readText(file));
      return [];
    } catch (error) {
      return [`${path.basename(file)}: ${String(error)}`];
    }
  });
}

function checkInfoPlist(): string[] {
  const plistText = readText(IOS_SOURCE_DIRECTORY, 'Info.plist');
  const info = parsePlist(plistText) as Record<
    string,
    string | string[] | undefined
  >;
  const swift = readAllText(IOS_SOURCE_DIRECTORY, /\.swift$/);
  return [
    ...USAGE_DESCRIPTION_KEYS.filter(key => !info[key]).map(
      key => `Info.plist lacks ${key}`
    ),
    ...FONT_FILES.map(file => path.basename(file))
      .filter(fileName => !info.UIAppFonts?.includes(fileName))
      .map(fileName => `UIAppFonts lacks ${fileName}`),
    ...findCaptures(plistText, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g)
      .filter(className => !swift.includes(`class ${className}:`))
      .map(className => `Info.plist names undefined class ${className}`),
  ];
}

function checkAssets(): string[] {
  const swift = readAllText(IOS_SOURCE_DIRECTORY, /\.swift$/);
  const colorPaths = findCaptures(swift, /UIColor\(named: "(\w+)"\)/g).map(
    name => path.join(ASSET_DIRECTORY, `${name}.colorset`)
  );
  const imagePaths = findFiles(ASSET_DIRECTORY, /Contents\.json$/).flatMap(
    file => {
      const { images = [] }: { images?: { filename: string }[] } = JSON.parse(
        readText(file)
      );
      return images.map(image => path.join(path.dirname(file), image.filename));
    }
  );
  return [...colorPaths, ...imagePaths]
    .filter(assetPath => !existsSync(assetPath))
    .map(assetPath => `Asset ${path.basename(assetPath)} does not exist`);
}

export function checkIosProject(): string[] {
  const syntaxProblems = checkPlistSyntax();
  if (syntaxProblems.length > 0) return syntaxProblems;
  return [...checkXcodeProject(), ...checkInfoPlist(), ...checkAssets()];
}
