// Locates the programs of the server's Poetry environment.

import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/server');

/** Exits with one line if the server's packages are not installed. */
export function getServerProgram(name: string): string {
  const programPath = path.join(SERVER_DIRECTORY, '.venv/bin', name);
  if (!existsSync(programPath)) {
    console.error(
      'The server’s packages are missing: run `poetry -C packages/server install`.'
    );
    process.exit(1);
  }
  return programPath;
}
