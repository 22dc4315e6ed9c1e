// Prepares the database, then runs the server and the app until Ctrl-C.
// --reset drops the database first; --no-metro leaves out the phone's bundler.

import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import concurrently from 'concurrently';
import {
  getServerProgram,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from './serverCommand';

const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/mobile');
const ENV_FILE = path.join(ROOT_DIRECTORY, '.env');

if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
const {
  DEV_HOST = '127.0.0.1',
  API_PORT = '8000',
  INBOX_PORT = '8025',
  PREVIEW_PORT = '5173',
} = process.env;
const python = getServerProgram('python');

function runToCompletion(program: string, args: string[], cwd: string): void {
  const { status } = spawnSync(program, args, { cwd, stdio: 'inherit' });
  if (status !== 0) process.exit(1);
}

function createServerProcess(name: string, moduleArguments: string) {
  return {
    name,
    command: `exec "${python}" -m ${moduleArguments}`,
    cwd: SERVER_DIRECTORY,
  };
}

function createMobileProcess(name: string, command: string) {
  return { name, command: `exec ${command}`, cwd: MOBILE_DIRECTORY };
}

const prepareArguments = process.argv.includes('--reset') ? ['--reset'] : [];
runToCompletion(
  python,
  ['-m', 'dev.prepare', ...prepareArguments],
  SERVER_DIRECTORY
);
runToCompletion('npm', ['run', '--silent', 'build:viewer'], ROOT_DIRECTORY);

const processes = [
  createServerProcess(
    'api',
    `gunicorn --bind ${DEV_HOST}:${API_PORT} --reload --graceful-timeout 1 dev.wsgi:app`
  ),
  createServerProcess('worker', 'celery --app dev.wsgi:celery --quiet worker'),
  createServerProcess('beat', 'celery --app dev.wsgi:celery --quiet beat'),
  createServerProcess('inbox', 'dev.inbox'),
  createMobileProcess('preview', 'vite --config dev/vite.config.mts'),
];
if (!process.argv.includes('--no-metro')) {
  processes.push(
    createMobileProcess(
      'metro',
      `react-native start --host ${DEV_HOST} --no-interactive`
    )
  );
}

console.log(`Preview: http://localhost:${PREVIEW_PORT}`);
console.log(`Inbox:   http://localhost:${INBOX_PORT}`);

concurrently(processes, {
  killOthersOn: ['success', 'failure'],
  prefixColors: ['auto'],
}).result.catch(() => {
  process.exitCode = 1;
});
