// The ports and the database of the end-to-end run, separate from `npm run dev`'s.

import { existsSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const ENV_FILE = path.join(ROOT_DIRECTORY, '.env');

if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

const basePort = Number(process.env.E2E_BASE_PORT ?? 18000);
const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgresql://localhost:5432'
);
databaseUrl.pathname = `waykeep_e2e_${basePort}`;

export const API_URL = `http://127.0.0.1:${basePort}`;
export const INBOX_URL = `http://127.0.0.1:${basePort + 1}`;
export const PREVIEW_URL = `http://127.0.0.1:${basePort + 2}`;
export const OUTPUT_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  `build/e2e-${basePort}`
);

export const serverEnvironment = {
  API_PORT: String(basePort),
  INBOX_PORT: String(basePort + 1),
  PREVIEW_PORT: String(basePort + 2),
  SMTP_PORT: String(basePort + 3),
  PUBLIC_URL: API_URL,
  DATABASE_URL: databaseUrl.href,
  // A new prefix also starts the rate limits from zero.
  REDIS_KEY_PREFIX: `waykeep-e2e-${Date.now()}`,
  DATA_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'data'),
};
