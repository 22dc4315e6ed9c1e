// Renders the SVG artwork to the PNG images that the app bundles.

import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { ROOT_DIRECTORY } from './serverCommand';

const ASSETS_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'packages/mobile/src/assets'
);

function getWidthPixels(name: string): number {
  if (name.startsWith('hazard-')) return 176;
  return name.startsWith('tour-') ? 1170 : 256;
}

for (const file of readdirSync(path.join(ASSETS_DIRECTORY, 'artwork'))) {
  const { name } = path.parse(file);
  const svg = readFileSync(path.join(ASSETS_DIRECTORY, 'artwork', file));
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: getWidthPixels(name) },
  });
  writeFileSync(
    path.join(ASSETS_DIRECTORY, 'images', `${name}.png`),
    renderer.render().asPng()
  );
}
