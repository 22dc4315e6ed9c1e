// Writes the app's dependencies and their licences for the Licences screen.

import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './serverCommand';

function readManifest(directory: string) {
  return JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, directory, 'package.json'), 'utf8')
  );
}

const libraries = Object.keys(readManifest('packages/mobile').dependencies).map(
  name => {
    const { license, repository, homepage } = readManifest(
      `node_modules/${name}`
    );
    // `repository` is a URL in one of several schemes, or "owner/name" on GitHub.
    const [, gitHubPath] =
      /([\w.-]+\/[\w.-]+?)(\.git)?$/.exec(repository?.url ?? repository) ?? [];
    return {
      name,
      licence: license,
      url: homepage ?? `https://github.com/${gitHubPath}`,
    };
  }
);

writeFileSync(
  path.join(ROOT_DIRECTORY, 'packages/mobile/src/assets/libraries.json'),
  `${JSON.stringify(libraries, null, 2)}\n`
);
