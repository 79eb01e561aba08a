/** Starts the development server and Expo, or with `--in-memory` Expo alone. */
import concurrently from 'concurrently';
import { existsSync } from 'node:fs';

const PYTHON_PATH = '.venv/bin/python';
const DEFAULT_API_PORT = '8000';

const isInMemory = process.argv.includes('--in-memory');
const apiPort = process.env.API_PORT ?? DEFAULT_API_PORT;
const apiHost = process.env.API_HOST ?? '127.0.0.1';

if (!isInMemory && !existsSync(`server/${PYTHON_PATH}`)) {
  console.error(
    "server/.venv is missing: install the server's packages with the README's command.",
  );
  process.exit(1);
}

const serverCommand = {
  command: `${PYTHON_PATH} -m dev --host ${apiHost} --port ${apiPort}`,
  cwd: 'server',
};
const appCommand = {
  command: 'expo start dev --dev-client',
  env: { EXPO_PUBLIC_API_URL: isInMemory ? '' : `http://${apiHost}:${apiPort}` },
};

// Raw output leaves Expo its QR code and keyboard shortcuts.
concurrently(isInMemory ? [appCommand] : [serverCommand, appCommand], {
  raw: true,
  killOthersOn: ['failure', 'success'],
}).result.catch(() => process.exit(1));
