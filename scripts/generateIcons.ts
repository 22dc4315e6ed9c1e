// Renders the launcher, notification and launch screen images of both native
// projects from the logo. The output is committed; run it when the logo changes.

import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { MOBILE_DIRECTORY, readText } from './mobileFiles';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Waykeep/Images.xcassets';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const RGB_COLOR_TYPE = 2;

const logo = readText(MOBILE_DIRECTORY, 'src/assets/artwork/logo.svg');

// Android tints these images by their alpha channel, so the road is cut out.
const logoMask = logo
  .replaceAll('#FFF', 'black')
  .replaceAll('#0761E0', 'white');

/** Centers `svg` on the 100-unit canvas, at `sizePercent` of its width. */
function centerImage(svg: string, sizePercent: number): string {
  const offset = (100 - sizePercent) / 2;
  return svg.replace(
    '<svg ',
    `<svg x="${offset}" y="${offset}" width="${sizePercent}" height="${sizePercent}" `
  );
}

function drawSilhouette(sizePercent: number): string {
  return `<mask id="logo">${centerImage(logoMask, sizePercent)}</mask>
    <rect width="100" height="100" fill="white" mask="url(#logo)"/>`;
}

function renderPng(content: string, sizePixels: number): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: sizePixels },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
}

function writeImage(relativePath: string, png: Buffer): void {
  const filePath = path.join(MOBILE_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, png);
}

function writeAndroidImages(density: string, scale: number): void {
  const legacyBackground =
    '<rect x="4" y="4" width="92" height="92" rx="20" fill="white"/>';
  // A launcher may crop an adaptive icon to the central 61% of its 108 dp.
  const images: [string, string, number][] = [
    [
      `mipmap-${density}/ic_launcher`,
      legacyBackground + centerImage(logo, 72),
      48,
    ],
    [`mipmap-${density}/ic_launcher_foreground`, centerImage(logo, 50), 108],
    [`mipmap-${density}/ic_launcher_monochrome`, drawSilhouette(50), 108],
    [`drawable-${density}/ic_notification`, drawSilhouette(96), 24],
  ];
  for (const [name, content, sizeDp] of images) {
    writeImage(
      `${ANDROID_RESOURCES}/${name}.png`,
      renderPng(content, sizeDp * scale)
    );
  }
}

function writeIosImages(): void {
  const background = '<rect width="100" height="100" fill="white"/>';
  const icon = PNG.sync.read(
    renderPng(background + centerImage(logo, 74), 1024)
  );
  // App Store Connect rejects an icon that has an alpha channel.
  writeImage(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    PNG.sync.write(icon, { colorType: RGB_COLOR_TYPE })
  );
  for (const scale of [2, 3]) {
    writeImage(
      `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      renderPng(centerImage(logo, 100), 96 * scale)
    );
  }
}

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  writeAndroidImages(density, scale);
}
writeIosImages();
