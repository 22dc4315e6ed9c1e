// Builds the Android and iOS release bundles, compiles them with Hermes, and
// fails if one contains development code. Prints their sizes.

import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MOBILE_DIRECTORY, REACT_NATIVE_CLI, readText } from './mobileFiles';

const HERMES_COMPILER = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);

const DEV_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dev/');
const PREVIEW_PACKAGE_PATTERN =
  /\/node_modules\/(react-native-web|react-dom|maplibre-gl)\//;

function formatFileSize(file: string): string {
  return `${(statSync(file).size / 1_000_000).toFixed(2)} MB`;
}

function checkBundle(platform: string, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  // Like the native builds, this leaves minification to Hermes.
  execFileSync(
    process.execPath,
    [
      ...[REACT_NATIVE_CLI, 'bundle', '--platform', platform],
      ...['--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
      ...['--assets-dest', outputDirectory, '--max-workers', '2'],
    ],
    { cwd: MOBILE_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] }
  );
  execFileSync(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(
    readText(sourceMapPath)
  );
  if (!sources.includes(path.join(MOBILE_DIRECTORY, 'index.js'))) {
    throw new Error('The source map does not list modules by absolute path');
  }
  console.log(
    `${platform}: ${sources.length} modules, ${formatFileSize(bundlePath)} of JavaScript, ` +
      `${formatFileSize(bytecodePath)} of Hermes bytecode`
  );
  for (const source of sources) {
    if (
      source.startsWith(DEV_DIRECTORY) ||
      PREVIEW_PACKAGE_PATTERN.test(source)
    ) {
      console.error(
        `The ${platform} bundle contains development code: ${source}`
      );
      process.exitCode = 1;
    }
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'waykeep-bundles-'));
try {
  checkBundle('android', outputDirectory);
  checkBundle('ios', outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
